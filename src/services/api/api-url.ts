import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

/** Defaults to the computer that runs Metro, so that a phone on the same network connects. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) throw new Error('EXPO_PUBLIC_API_URL is required in a release build');
  return `http://${metroAddress.replace(/:\d+$/, '')}:${DEVELOPMENT_PORT}`;
}
