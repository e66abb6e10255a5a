import { View } from 'react-native';

import type { Attempt } from '../../../core/chat/conversation';
import { t } from '../../../i18n/i18n';
import { ScalableText } from '../../../ui/ScalableText';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADII } from '../../../ui/theme/tokens';
import { MessageText } from '../MessageText';
import { BUBBLE_PADDING } from './MomoBubble';

/** Splits the text so that each part at an odd index is a wrong pick. */
function splitAtWrongPicks({ text, wrongPicks }: Attempt): string[] {
  const offsets = [
    0,
    ...wrongPicks.flatMap(({ offset, typed }) => [offset, offset + typed.character.length]),
  ];
  return offsets.map((offset, index) => text.slice(offset, offsets[index + 1]));
}

export function LearnerMessage({ attempt }: { attempt: Attempt }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={t('chat.message.fromLearner', { text: attempt.text })}
      style={styles.bubble}
    >
      <ScalableText>
        {splitAtWrongPicks(attempt).map((part, index) => (
          <MessageText key={index} color="onPrimary" style={index % 2 === 1 && styles.wrongPick}>
            {part}
          </MessageText>
        ))}
      </ScalableText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    ...BUBBLE_PADDING,
    maxWidth: '85%',
    alignSelf: 'flex-end',
    borderRadius: RADII.lg,
    backgroundColor: colors.primary,
  },
  wrongPick: {
    color: colors.onExpectedKey,
    backgroundColor: colors.expectedKey,
    textDecorationLine: 'underline',
  },
}));
