import type { ConfigContext } from 'expo/config';

/** Returns app.json unchanged, after checking the environment of a release bundle. */
export default function getAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // On EAS Build, Expo CLI defaults NODE_ENV to production for a development build too.
  const isRelease =
    process.env.NODE_ENV === 'production' && process.env.EAS_BUILD_PROFILE !== 'development';
  if (isRelease && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL in a release, received ${apiUrl}`);
  }
  return config;
}
