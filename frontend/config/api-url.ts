// Where a phone finds the API: the build's setting or, under `npm run phone`, the machine that serves the bundle.
import Constants from 'expo-constants';

const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const API_URL: string =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${process.env.EXPO_PUBLIC_SANDBOX_PORT}`;
