import { observer } from 'mobx-react-lite';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPracticeView } from '../../core/practice/practiceView';
import { Keyboard } from '../../ui/keyboard/Keyboard';
import { useIsShortScreen } from '../../ui/theme/screenSize';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { CoachLine } from './CoachLine';
import { formatCoachMessage } from './coachText';
import { HelpButtons } from './HelpButtons';
import { ItemCaption } from './ItemCaption';
import type { PracticeSession } from './PracticeSession';
import { Prompt } from './prompt/Prompt';
import { SessionProgress } from './SessionProgress';
import { useItemAudio } from './useItemAudio';

/** In a shorter window, the help buttons share the header's row. */
const MIN_HEIGHT_WITH_BUTTON_ROW = 640;

export const TypingView = observer(function TypingView({ session }: { session: PracticeSession }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsShortScreen();
  const hasButtonRow = useWindowDimensions().height >= MIN_HEIGHT_WITH_BUTTON_ROW;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  const view = getPracticeView(session.state);
  const { exercise, itemIndex, coachMessage } = view;
  const { playItem, isVoiceMissing } = useItemAudio(
    exercise,
    session.state.exercises[itemIndex + 1],
  );
  const helpButtons = (
    <HelpButtons canPlay={!isVoiceMissing} onPlay={playItem} onReveal={session.revealSyllable} />
  );

  return (
    <View role="main" style={styles.screen}>
      <Keyboard
        arrangement={session.arrangement}
        onKeyPress={session.pressScreenKey}
        expectedKey={view.highlightedKey}
        flash={session.keyFlash}
      >
        {/* This scrolls only if the window is too short for one prompt line and `CoachLine`. */}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.grow, isSideBySide && styles.sideBySide, safeArea]}
        >
          <View style={isSideBySide ? styles.fill : styles.grow}>
            <View style={styles.header}>
              <SessionProgress itemIndex={itemIndex} itemCount={view.itemCount} />
              {!hasButtonRow && helpButtons}
            </View>
            <Prompt view={view} />
          </View>
          <View style={[styles.details, isSideBySide && styles.sideDetails]}>
            <ItemCaption
              exercise={exercise}
              showsMeaning={view.showsMeaning}
              isVoiceMissing={isVoiceMissing}
            />
            {hasButtonRow && helpButtons}
            <CoachLine
              message={coachMessage && formatCoachMessage(coachMessage)}
              isDelayed={coachMessage?.type === 'reminder'}
            />
          </View>
        </ScrollView>
      </Keyboard>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  details: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: SPACING.md },
  sideDetails: { width: '44%' },
}));
