// The five tabs, under a stack of every other page.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { useColours } from '../hooks/use-colours';
import { linking } from './linking';
import { navigationRef } from './navigation';
import { STACK_PAGES, TAB_PAGES } from './pages';
import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_PAGES).map(([name, page]) => (
        <Tab.Screen key={name} name={name} component={page as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const colours = useColours();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.page, card: colours.card } };
  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      {/* Without `flex`, a card on the web grows with its content and nothing scrolls. */}
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(STACK_PAGES).map(([name, page]) => (
          // A link that lacks its parameters then gets the server's reason, not a crash.
          <Stack.Screen key={name} name={name} component={page as ComponentType} initialParams={{}} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
