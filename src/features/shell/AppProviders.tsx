import { SplashScreen } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { t } from '../../i18n/i18n';
import { ServicesContext } from '../../services/services';
import { StoresContext } from '../../storage/stores';
import { describeStorageError } from '../../ui/storageErrors';
import { SystemKeyboardProvider } from '../../ui/systemKeyboard/keyboardAvoidance';
import { ColorsContext, FontScaleContext } from '../../ui/theme/theme';
import { DARK_COLORS, LIGHT_COLORS } from '../../ui/theme/tokens';
import type { AppLoader } from './AppLoader';
import { ErrorScreen } from './ErrorScreen';
import { OpeningScreen } from './OpeningScreen';

interface AppProvidersProps {
  loader: AppLoader;
  children: ReactNode;
}

/** Keeps the splash screen, or shows progress, until `loader` finishes or fails. */
export const AppProviders = observer(function AppProviders({
  loader,
  children,
}: AppProvidersProps) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const { fontScale } = useWindowDimensions();
  const { result, progressRatio } = loader;
  const hasContent = result !== null || progressRatio !== null;

  useEffect(() => {
    if (hasContent) SplashScreen.hide();
  }, [hasContent]);

  if (!hasContent) return null;
  return (
    <ColorsContext value={colors}>
      <FontScaleContext value={fontScale}>
        <SystemKeyboardProvider>
          {result && 'stores' in result ? (
            <ServicesContext value={loader.services}>
              <StoresContext value={result.stores}>{children}</StoresContext>
            </ServicesContext>
          ) : (
            <SafeAreaProvider>
              {progressRatio !== null && <OpeningScreen progressRatio={progressRatio} />}
              {result && (
                <ErrorScreen
                  title={t('common.errors.openTitle')}
                  message={describeStorageError(result.error)}
                  actions={[{ label: t('common.tryAgain'), onPress: loader.startLoading }]}
                />
              )}
            </SafeAreaProvider>
          )}
        </SystemKeyboardProvider>
      </FontScaleContext>
    </ColorsContext>
  );
});
