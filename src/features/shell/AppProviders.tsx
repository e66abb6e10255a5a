import { SplashScreen } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { t } from '../../i18n/i18n';
import { type Services, ServicesContext } from '../../services/services';
import { openStores, type Stores, StoresContext } from '../../storage/stores';
import { describeStorageError } from '../../ui/storageErrors';
import { ColorsContext } from '../../ui/theme/theme';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/theme/tokens';
import { ErrorScreen } from './ErrorScreen';

type StartupResult = { stores: Stores } | { errorMessage: string };

async function loadApp(services: Services): Promise<StartupResult> {
  try {
    const [stores] = await Promise.all([openStores(services), services.loadFonts()]);
    return { stores };
  } catch (error) {
    return { errorMessage: describeStorageError(error) };
  }
}

/** Opens the stores and loads the fonts behind the splash screen, then renders `children`. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const [result, setResult] = useState<StartupResult | null>(null);

  useEffect(() => {
    if (result) SplashScreen.hide();
    else void loadApp(services).then(setResult);
  }, [result, services]);

  if (!result) return null;
  return (
    <ColorsContext value={colors}>
      {'stores' in result ? (
        <ServicesContext value={services}>
          <StoresContext value={result.stores}>{children}</StoresContext>
        </ServicesContext>
      ) : (
        <SafeAreaProvider>
          <ErrorScreen
            title={t('common.errors.openTitle')}
            message={result.errorMessage}
            actions={[{ label: t('common.tryAgain'), onPress: () => setResult(null) }]}
          />
        </SafeAreaProvider>
      )}
    </ColorsContext>
  );
}
