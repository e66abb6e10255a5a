import { getConfiguredApiUrl } from './configuredApiUrl';

/** Returns the backend's URL, which defaults to the page's own origin. */
export function getApiUrl(): string | undefined {
  return getConfiguredApiUrl() ?? window.location.origin;
}
