import Constants from 'expo-constants';

import { getApiUrl } from '../src/device/network/apiUrl';

/** Without EXPO_PUBLIC_API_URL, the dev client calls Metro, which forwards /v1 to the backend. */
export function getDevApiUrl(): string | undefined {
  const metroHost = Constants.expoConfig?.hostUri;
  return getApiUrl() ?? (metroHost ? `http://${metroHost}` : undefined);
}
