// Sends crashes to Firebase Crashlytics, in builds that include it. No user id is ever set.
import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

/** E-mail addresses, and runs of digits such as phone numbers, cards and positions. */
const PERSONAL = /\S+@\S+|\d[\d ().+-]{4,}\d/g;

// Importing the package throws where its native module is missing: in Expo Go, and without the Google files.
const crashlytics = TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    (require('@react-native-firebase/crashlytics') as typeof Crashlytics)
  : undefined;
const reporter = crashlytics?.getCrashlytics();

export function reportCrash(error: Error): void {
  if (!crashlytics || !reporter) return;
  const report = new Error(error.message.replace(PERSONAL, '…'));
  report.stack = error.stack?.replace(error.message, () => report.message);
  crashlytics.recordError(reporter, report, error.name);
}
