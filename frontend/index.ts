// The app's entry.
import { registerRootComponent } from 'expo';
import { App } from './src/app';
// Defines the location task, which the system may start with no screen.
import './src/tracking/ping-queue';

registerRootComponent(App);
