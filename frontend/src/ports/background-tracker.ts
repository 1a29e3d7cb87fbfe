// Follows the phone's position through a task that keeps running behind other apps and under the lock screen.
import { PING_EVERY_MS } from '@carpool/domain/rules/tracking-rules';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { COLOURS } from '@/config/theme';
import { currentI18n } from '../i18n/i18n';
import { createForegroundTracker, toTimedPosition, type PositionHandler, type TrackerPort } from './tracker-port';

const TASK_NAME = 'trip-location';

/** With the notice that each system shows meanwhile, "while using the app" is all the permission that this needs. */
function describeTask(): Location.LocationTaskOptions {
  const { t } = currentI18n();
  return {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // Only Android reads the interval. A parked car must go on reporting, or a stop would look like no signal.
    timeInterval: PING_EVERY_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('safety.location.serviceTitle'),
      notificationBody: t('safety.location.serviceBody'),
      notificationColor: COLOURS.light.primary,
    },
  };
}

/** Call it as the app's code loads: the system may start the task with no screen. */
export function createTracker(handle: PositionHandler): TrackerPort {
  // Expo Go has no background location.
  if (isRunningInExpoGo()) return createForegroundTracker(handle);
  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (!error) await handle(data.locations.map(toTimedPosition));
  });
  return {
    start: () => Location.startLocationUpdatesAsync(TASK_NAME, describeTask()),
    async stop() {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    },
  };
}
