import { uniq } from 'es-toolkit/array/uniq';
import { memo } from 'react';
import { View } from 'react-native';

import { createTypingTarget } from '../../core/typing/typingTarget';
import { getKeyGlyph } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { getMeaning } from '../../i18n/meanings';
import type { MistakeEntry } from '../../storage/queries';
import { getListCardStyle } from '../../ui/Card';
import { AnnotatedText } from '../../ui/items/AnnotatedText';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';

const MAX_SHOWN_SUBSTITUTIONS = 3;

/** An own item may have been edited since, so a miss counts only where its key still occurs. */
function listMissedSyllableIndexes({ item, mistake }: MistakeEntry): number[] {
  const { syllables } = createTypingTarget(item);
  return mistake.latestMisses
    .filter((miss) => syllables[miss.syllableIndex]?.keySequences.flat().includes(miss.expectedKey))
    .map((miss) => miss.syllableIndex);
}

export const MistakeRow = memo(function MistakeRow(entry: MistakeEntry) {
  const styles = useStyles();
  const { item, mistake } = entry;
  const missedIndexes = listMissedSyllableIndexes(entry);
  const meaning = getMeaning(item);
  const substitutions = mistake.latestMisses.map((miss) =>
    t('mistakes.substitution', {
      pressed: getKeyGlyph(miss.pressedKey),
      expected: getKeyGlyph(miss.expectedKey),
    }),
  );

  return (
    <View accessible testID="mistake-row" style={styles.row}>
      <Column fill gap="xs">
        <AnnotatedText
          hanzi={item.hanzi}
          zhuyin={item.zhuyin}
          getMark={(index) => (missedIndexes.includes(index) ? 'error' : undefined)}
        />
        {meaning !== '' && <Text color="muted">{meaning}</Text>}
        <Row wrap>
          <Text preset="small" color="danger" style={styles.substitutions}>
            {uniq(substitutions).slice(0, MAX_SHOWN_SUBSTITUTIONS).join('\n')}
          </Text>
          <Text preset="small" color="muted">
            {t('mistakes.missCount', { count: mistake.missCount })}
          </Text>
        </Row>
      </Column>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: getListCardStyle(colors),
  substitutions: { flexGrow: 1, flexShrink: 1 },
}));
