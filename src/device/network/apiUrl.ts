import { getConfiguredApiUrl } from './configuredApiUrl';

/** Returns the backend's URL, or undefined if the build has none. */
export function getApiUrl(): string | undefined {
  return getConfiguredApiUrl();
}
