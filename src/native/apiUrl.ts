import Constants from 'expo-constants';

export function resolveApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (__DEV__) {
    const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
    return configuredUrl || `http://${metroHost}:8000`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL is "${configuredUrl}"; a release build requires an https:// URL`,
    );
  }
  return configuredUrl;
}
