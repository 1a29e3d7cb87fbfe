// Where a phone finds the API: the build's setting or, under `npm run phone`, the sandbox's address.

export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';
