// One page at a time beside the menu, with the browser's own history and addresses.
import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Menu, Warnings } from './components/menu';
import { AlertsPage } from './pages/alerts';
import { AuditPage } from './pages/audit';
import { BookingPage } from './pages/booking';
import { CampaignsPage } from './pages/campaigns';
import { ChatsPage } from './pages/chats';
import { ChecksPage } from './pages/checks';
import { EarningsPage } from './pages/earnings';
import { FindPage } from './pages/find';
import { ReportsPage } from './pages/reports';
import { TripPage } from './pages/trip';
import { UserPage } from './pages/user';
import { PATHS, type ConsoleParams, type PageName, type PageProps } from './routes';

const PAGES: { [Name in PageName]: ComponentType<PageProps<Name>> } = {
  Chats: ChatsPage,
  Alerts: AlertsPage,
  Checks: ChecksPage,
  Reports: ReportsPage,
  Earnings: EarningsPage,
  Find: FindPage,
  Campaigns: CampaignsPage,
  Audit: AuditPage,
  User: UserPage,
  Trip: TripPage,
  Booking: BookingPage,
};

const LINKING: LinkingOptions<ConsoleParams> = { prefixes: [], config: { path: 'console', screens: PATHS } };

/** Unlike the app's stack, it draws only the top page, so the ones left behind stop polling. */
function DeskLayout({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  const { key, name } = state.routes[state.index]!;
  return (
    <NavigationContent>
      <View className="flex-1 flex-row">
        <Menu current={name} />
        <View role="main" className="flex-1">
          <Warnings />
          {descriptors[key]!.render()}
        </View>
      </View>
    </NavigationContent>
  );
}

const Desk = createNavigatorFactory(DeskLayout)() as {
  Navigator: typeof DeskLayout;
  Screen: ComponentType<{ name: string; component: ComponentType }>;
};

export function Navigator(): ReactElement {
  return (
    <NavigationContainer linking={LINKING} documentTitle={{ enabled: false }}>
      <Desk.Navigator>
        {Object.entries(PAGES).map(([name, page]) => (
          <Desk.Screen key={name} name={name} component={page as ComponentType} />
        ))}
      </Desk.Navigator>
    </NavigationContainer>
  );
}
