import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import { isToneKey } from '../../core/zhuyin/keys';
import { convertSyllableToKeys } from '../../core/zhuyin/syllable';
import { t } from '../../i18n/i18n';
import { Icon } from '../../ui/Icon';
import { KeyboardDiagram } from '../../ui/keyboard/KeyboardDiagram';
import { KeyCap } from '../../ui/keyboard/KeyCap';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/theme';

const EXAMPLE = { character: '好', syllable: 'ㄏㄠˇ' };

export function SyllableExample() {
  return (
    <Row style={styles.row}>
      {convertSyllableToKeys(EXAMPLE.syllable).map((key) => (
        <KeyCap key={key} zhuyinKey={key} />
      ))}
      <Icon icon={ArrowRight} color="muted" />
      <Text isChinese color="primary" allowFontScaling={false} style={styles.character}>
        {EXAMPLE.character}
      </Text>
    </Row>
  );
}

export function KeyboardExample({ arrangement }: { arrangement: KeyboardArrangement }) {
  const colors = useColors();
  return (
    <KeyboardDiagram
      label={t('intro.keyboard.diagram')}
      arrangement={arrangement}
      getKeyColors={(key) =>
        isToneKey(key)
          ? { background: colors.primaryTint, foreground: colors.primary }
          : { background: colors.key, foreground: colors.text }
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  character: { fontSize: 52, lineHeight: 66 },
});
