import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise } from '../../core/practice/practiceState';
import { t } from '../../i18n/i18n';
import { getMeaning } from '../../i18n/meanings';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface ItemCaptionProps {
  exercise: Exercise;
  showsMeaning: boolean;
  isVoiceMissing: boolean;
}

/** The meaning of the item, or an instruction while it is hidden. */
export const ItemCaption = memo(function ItemCaption({
  exercise: { item, cues },
  showsMeaning,
  isVoiceMissing,
}: ItemCaptionProps) {
  const instruction = cues.showsCharacters ? 'practice.readingPrompt' : 'practice.listeningPrompt';
  return (
    <Column testID="caption" style={styles.caption}>
      <Text
        preset="strong"
        color={showsMeaning ? 'text' : 'muted'}
        centered
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {showsMeaning ? getMeaning(item) : t(instruction)}
      </Text>
      {isVoiceMissing && (
        <Text preset="caption" color="muted" centered allowFontScaling={false}>
          {t('items.noVoice')}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({ caption: { minHeight: 48, justifyContent: 'center' } });
