import { ExpoRoot } from 'expo-router';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services/services';

// Fast Refresh needs the route context in a module that has no entry-point side effects.
const routes = require.context('./app');

export function RootComponent({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
