import Delete from 'lucide-react-native/icons/delete';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { composeSymbols } from '../../core/zhuyin/composeSymbols';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import { isZhuyinSymbol, type ZhuyinKey, type ZhuyinSymbol } from '../../core/zhuyin/keys';
import { convertKeysToSyllable } from '../../core/zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../../core/zhuyin/syllableInventory';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { Dialog } from '../Dialog';
import { IconButton } from '../IconButton';
import type { KeyFlash } from '../keyboard/Key';
import { Row } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { LIVE_REGION_PROPS, useAnnouncement } from '../useAnnouncement';

interface ZhuyinEntryDialogProps {
  character: string;
  arrangement: KeyboardArrangement;
  onSubmit: (syllable: string) => void;
  onDismiss: () => void;
}

/** Takes one syllable from the Dachen keyboard. The tone key submits it. */
export function ZhuyinEntryDialog({
  character,
  arrangement,
  onSubmit,
  onDismiss,
}: ZhuyinEntryDialogProps) {
  const { HardwareKeyListener, haptics } = useServices();
  const [flash, setFlash] = useState<KeyFlash>();
  const [symbols, setSymbols] = useState<readonly ZhuyinSymbol[]>([]);
  // Simultaneous touches call `handleKeyPress` several times before the next render.
  const latestSymbols = useRef(symbols);
  const [isRejected, setIsRejected] = useState(false);
  useAnnouncement(symbols.join(''));

  function updateSymbols(newSymbols: readonly ZhuyinSymbol[]): void {
    latestSymbols.current = newSymbols;
    setSymbols(newSymbols);
  }

  function handleKeyPress(key: ZhuyinKey): void {
    const typedSymbols = latestSymbols.current;
    const isInvalid = !isZhuyinSymbol(key) && !TONELESS_SYLLABLES.has(typedSymbols.join(''));
    setFlash({ key, kind: isInvalid ? 'wrong' : 'pressed' });
    haptics.signalKeyPress();
    setIsRejected(isInvalid);
    if (isZhuyinSymbol(key)) updateSymbols(composeSymbols(typedSymbols, key));
    else if (!isInvalid) onSubmit(convertKeysToSyllable([...typedSymbols, key]));
  }

  return (
    <Dialog
      title={t('items.entry.title', { character })}
      onDismiss={onDismiss}
      keyboard={{ arrangement, flash, onKeyPress: handleKeyPress }}
    >
      <HardwareKeyListener onKeyPress={handleKeyPress} />
      <Row {...LIVE_REGION_PROPS}>
        {symbols.length > 0 ? (
          <Text preset="chinese" color="primary" style={styles.syllable}>
            {symbols.join('')}
          </Text>
        ) : (
          <Text preset="small" color="muted" style={styles.syllable}>
            {t('items.entry.instructions')}
          </Text>
        )}
        <IconButton
          isRepeatable
          icon={Delete}
          label={t('items.entry.backspace')}
          onPress={() => updateSymbols(symbols.slice(0, -1))}
        />
      </Row>
      {isRejected && <Notice isError message={t('items.entry.notSyllable')} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ syllable: { flex: 1 } });
