import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';

import { AppLoader } from './features/shell/AppLoader';
import { RootComponent } from './RootComponent';
import type { Services } from './services/services';

/** Runs the app on `services`. Each entry point calls this once. */
export function startApp(services: Services): void {
  const loader = new AppLoader(services);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <RootComponent loader={loader} />);
}
