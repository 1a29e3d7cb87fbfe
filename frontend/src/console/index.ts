// The support console's entry. Nothing outside this folder imports from it.
import '../ports/browser-tab';
import { AppRegistry } from 'react-native';
import { Console } from './console';

AppRegistry.registerComponent('console', () => Console);
AppRegistry.runApplication('console', { rootTag: document.getElementById('root') });
