// Expo's description of the app.
import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Carpool',
  slug: 'carpool',
  scheme: 'carpool',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
} satisfies ExpoConfig;
