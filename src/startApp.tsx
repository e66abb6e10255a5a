import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';

import { RootComponent } from './RootComponent';
import type { Services } from './services/services';

/** Runs the app on `services`. Each entry point calls this once. */
export function startApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <RootComponent services={services} />);
}
