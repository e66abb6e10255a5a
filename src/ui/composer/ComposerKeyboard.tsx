import { useIsFocused } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { KeyboardKey } from '../../core/inputMethod/editingKeys';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import { useServices } from '../../services/services';
import type { KeyFlash } from '../keyboard/Key';
import { Keyboard } from '../keyboard/Keyboard';
import { CandidateBar } from './CandidateBar';
import type { Composer } from './Composer';

interface ComposerKeyboardProps {
  composer: Composer;
  arrangement: KeyboardArrangement;
  /** Called by a hardware Enter key when no keys are pending. */
  onSubmit?: () => void;
  /** False ignores the hardware keyboard, as an open dialog requires. */
  isEnabled?: boolean;
  /** The content above the candidate bar. A finger that rests on it does not block the keys. */
  children: ReactNode;
}

/** The candidate bar and the keyboard that type into `composer`, by touch and by hardware keys. */
export const ComposerKeyboard = observer(function ComposerKeyboard({
  composer,
  arrangement,
  onSubmit,
  isEnabled = true,
  children,
}: ComposerKeyboardProps) {
  const { HardwareKeyListener, haptics } = useServices();
  const isScreenFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  // The keyboard already keeps `children` clear of the home indicator.
  const contentInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const [flash, setFlash] = useState<KeyFlash>();

  const pressScreenKey = useCallback(
    (key: KeyboardKey) => {
      setFlash({ key, kind: 'pressed' });
      haptics.signalKeyPress();
      composer.pressKey(key);
    },
    [composer, haptics],
  );

  function pressHardwareKey(key: KeyboardKey): void {
    if (key === 'Enter' && composer.status === 'empty') onSubmit?.();
    else composer.pressKey(key);
  }

  return (
    <>
      {isEnabled && isScreenFocused && (
        <HardwareKeyListener onKeyPress={pressHardwareKey} onEditingKeyPress={pressHardwareKey} />
      )}
      <Keyboard
        arrangement={arrangement}
        onKeyPress={pressScreenKey}
        onEditingKeyPress={pressScreenKey}
        flash={flash}
        toolbar={<CandidateBar composer={composer} />}
        areKeysHidden={composer.isChoosing}
      >
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </Keyboard>
    </>
  );
});
