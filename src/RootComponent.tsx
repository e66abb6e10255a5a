import { ExpoRoot } from 'expo-router';

import type { AppLoader } from './features/shell/AppLoader';
import { AppProviders } from './features/shell/AppProviders';

// Fast Refresh needs the route context in a module that has no entry-point side effects.
const routes = require.context('./app');

export function RootComponent({ loader }: { loader: AppLoader }) {
  return (
    <AppProviders loader={loader}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
