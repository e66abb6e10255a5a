import { observer } from 'mobx-react-lite';
import { ScrollView, View } from 'react-native';

import { t } from '../../i18n/i18n';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import type { PracticeSession } from './PracticeSession';

/** An input method's row of homophones. Its space is kept while it is empty. */
export const CandidateBar = observer(function CandidateBar({
  session,
}: {
  session: PracticeSession;
}) {
  const styles = useStyles();
  const { pendingChoice, rejectedCandidate } = session;
  return (
    <View style={styles.bar}>
      {pendingChoice ? (
        <ScrollView
          horizontal
          role="group"
          testID="candidate-bar"
          aria-label={t('practice.candidates')}
          contentContainerStyle={styles.candidates}
        >
          {pendingChoice.candidates.map((candidate, index) => (
            <Touchable
              key={candidate.text}
              aria-label={candidate.text}
              onPress={() => session.pickCandidate(index)}
              style={[styles.candidate, candidate === rejectedCandidate && styles.rejected]}
            >
              <Text preset="caption" color="muted" allowFontScaling={false}>
                {index + 1}
              </Text>
              <Text preset="chinese" allowFontScaling={false}>
                {candidate.text}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      ) : (
        <Text preset="small" color="muted" centered maxFontSizeMultiplier={1.2}>
          {t('practice.candidatesPlaceholder')}
        </Text>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: {
    height: MIN_TOUCH_SIZE + 1,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  candidates: { flexGrow: 1, justifyContent: 'center' },
  candidate: {
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 0.06,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACING.xs,
  },
  rejected: { backgroundColor: colors.dangerTint },
}));
