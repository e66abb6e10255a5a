import { registerRootComponent } from 'expo';
import { SplashScreen } from 'expo-router';
import { Platform } from 'react-native';

import { AppLoader } from './features/shell/AppLoader';
import { RootComponent } from './RootComponent';
import type { Services } from './services/services';
import { installBackInterceptor } from './ui/navigation/browserBackInterceptor';

/** Runs the app on `services`. Each entry point calls this once. */
export function startApp(services: Services): void {
  const loader = new AppLoader(services);
  if (Platform.OS === 'web') installBackInterceptor();
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <RootComponent loader={loader} />);
}
