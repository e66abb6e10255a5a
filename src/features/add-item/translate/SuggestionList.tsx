import { xor } from 'es-toolkit/array/xor';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { GlossedText, Suggestions } from '../../../core/api/translation';
import { t } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { CheckboxIcon } from '../../../ui/CheckboxIcon';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useAnnouncement } from '../../../ui/useAnnouncement';

const GROUP_NAMES = ['words', 'sentences'] as const;

interface SuggestionRowProps {
  suggestion: GlossedText;
  isChecked: boolean;
  onPress: () => void;
}

function SuggestionRow({ suggestion, isChecked, onPress }: SuggestionRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <CheckboxIcon checked={isChecked} />
      <Column fill>
        <Text isChinese preset="title">
          {suggestion.text}
        </Text>
        <Text preset="small" color="muted">
          {suggestion.meaning}
        </Text>
      </Column>
    </Touchable>
  );
}

interface SuggestionListProps {
  suggestions: Suggestions;
  onSubmit: (selectedSuggestions: readonly GlossedText[]) => void;
}

/** Nothing starts selected, because no suggestion translates the learner's text. */
export function SuggestionList({ suggestions, onSubmit }: SuggestionListProps) {
  const [selection, setSelection] = useState<readonly GlossedText[]>([]);
  useAnnouncement(t('translate.suggestions.notice'));
  return (
    <>
      <Notice message={t('translate.suggestions.notice')} />
      {GROUP_NAMES.filter((name) => suggestions[name].length > 0).map((name) => (
        <Card key={name} title={t(`translate.suggestions.${name}`)}>
          {suggestions[name].map((suggestion) => (
            <SuggestionRow
              key={suggestion.text}
              suggestion={suggestion}
              isChecked={selection.includes(suggestion)}
              onPress={() => setSelection(xor(selection, [suggestion]))}
            />
          ))}
        </Card>
      ))}
      <Button
        label={t('translate.suggestions.submit')}
        disabled={selection.length === 0}
        onPress={() => onSubmit(selection)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
