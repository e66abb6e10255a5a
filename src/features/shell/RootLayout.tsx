import { DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import { useStores } from '../../storage/stores';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { useColors } from '../../ui/theme/theme';
import { type Colors, DARK_COLORS } from '../../ui/theme/tokens';
import { ToastHost } from '../../ui/toast';
import { BackgroundTasks } from './BackgroundTasks';
import { LanguageBoundary } from './LanguageBoundary';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const PROTECTED_ROUTES = [
  '(tabs)',
  'about',
  'add-item',
  'chats',
  'folder/[folderId]',
  'item/[itemId]',
  'keyboard-guide',
  'listening',
  'mistakes',
  'pack/[packId]',
  'packs',
  'picker',
  'symbol-chart',
  'today-sources',
];

/** These show the Zhuyin keyboard, where a thumb on a key would start iOS's back swipe. */
const KEYBOARD_ROUTES = ['chat/[chatId]', 'practice', 'write'];

const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function createNavigationTheme(colors: Colors): Theme {
  const { primary, background, card, text, line: border, danger: notification } = colors;
  return {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: { primary, background, card, text, border, notification },
  };
}

export const RootLayout = observer(function RootLayout() {
  const { settings } = useStores();
  const colors = useColors();
  const navigationTheme = useMemo(() => createNavigationTheme(colors), [colors]);
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <Stack
        screenLayout={({ route, children }) =>
          route.name === '(tabs)' ? children : <LanguageBoundary>{children}</LanguageBoundary>
        }
        screenOptions={SCREEN_OPTIONS}
        unstable_screenErrorBoundary={ScreenErrorBoundary}
      >
        {/* While these routes are unavailable, the router opens the next one, the intro. */}
        <Stack.Protected guard={settings.isIntroDone}>
          {PROTECTED_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {KEYBOARD_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ gestureEnabled: false }} />
          ))}
        </Stack.Protected>
        <Stack.Screen name="intro" />
        <Stack.Screen name="privacy" />
      </Stack>
      <ToastHost />
      <BackgroundTasks />
      <DoubleTapGuard />
    </ThemeProvider>
  );
});
