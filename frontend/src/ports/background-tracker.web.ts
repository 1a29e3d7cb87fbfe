// A browser has no background location.
export { createForegroundTracker as createTracker } from './tracker-port';
