import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Keyboard } from '../../ui/keyboard/Keyboard';
import { CHINESE_TEXT_PROPS } from '../../ui/theme/fontFamilies';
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

interface SessionProps {
  session: PracticeSession;
}

// These observers pass the view on as props, so that the layout does not render on each key.

const SessionKeyboard = observer(function SessionKeyboard({
  session,
  children,
}: PropsWithChildren<SessionProps>) {
  return (
    <Keyboard
      arrangement={session.arrangement}
      onKeyPress={session.pressScreenKey}
      expectedKey={session.view.highlightedKey}
      flash={session.keyFlash}
    >
      {children}
    </Keyboard>
  );
});

const SessionPrompt = observer(function SessionPrompt({ session }: SessionProps) {
  return <Prompt view={session.view} />;
});

const SessionCoach = observer(function SessionCoach({ session }: SessionProps) {
  const { coachMessage } = session.view;
  return (
    <CoachLine
      message={coachMessage && formatCoachMessage(coachMessage)}
      isDelayed={coachMessage?.type === 'reminder'}
    />
  );
});

export const TypingView = observer(function TypingView({ session }: SessionProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsShortScreen();
  const hasButtonRow = useWindowDimensions().height >= MIN_HEIGHT_WITH_BUTTON_ROW;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  const { exercise, nextExercise, itemIndex, itemCount, showsMeaning } = session.itemView;
  const { playItem, isVoiceMissing } = useItemAudio(exercise, nextExercise);
  const helpButtons = (
    <HelpButtons canPlay={!isVoiceMissing} onPlay={playItem} onReveal={session.revealSyllable} />
  );

  return (
    <View role="main" style={styles.screen}>
      <SessionKeyboard session={session}>
        {/* This scrolls only if the window is too short for one prompt line and `CoachLine`. */}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.grow, isSideBySide && styles.sideBySide, safeArea]}
        >
          <View style={isSideBySide ? styles.fill : styles.grow}>
            <View style={styles.header}>
              <SessionProgress itemIndex={itemIndex} itemCount={itemCount} />
              {!hasButtonRow && helpButtons}
            </View>
            {/* In a browser, a view with a language renders all its descendants with it. */}
            <View {...CHINESE_TEXT_PROPS} style={styles.grow}>
              <SessionPrompt session={session} />
            </View>
          </View>
          <View style={[styles.details, isSideBySide && styles.sideDetails]}>
            <ItemCaption
              exercise={exercise}
              showsMeaning={showsMeaning}
              isVoiceMissing={isVoiceMissing}
            />
            {hasButtonRow && helpButtons}
            <SessionCoach session={session} />
          </View>
        </ScrollView>
      </SessionKeyboard>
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
