import Constants from 'expo-constants';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing: set PUBLIC_URL when building the app');
  return apiUrl.replace(/\/$/, '');
}
