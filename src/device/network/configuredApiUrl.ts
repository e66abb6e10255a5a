/** Returns EXPO_PUBLIC_API_URL without a trailing slash, or undefined if it is unset or empty. */
export function getConfiguredApiUrl(): string | undefined {
  // Expo replaces this exact expression at build time.
  const url: unknown = process.env.EXPO_PUBLIC_API_URL;
  return typeof url === 'string' && url !== '' ? url.replace(/\/+$/, '') : undefined;
}
