import { observer } from 'mobx-react-lite';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../../storage/stores';
import { Keyboard } from '../../ui/keyboard/Keyboard';
import { useIsShortScreen } from '../../ui/theme/screenSize';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { CandidateBar } from './CandidateBar';
import { CoachLine } from './CoachLine';
import { ItemCaption } from './ItemCaption';
import { PracticeHeader } from './PracticeHeader';
import type { PracticeSession } from './PracticeSession';
import { Prompt } from './prompt/Prompt';

export const TypingView = observer(function TypingView({ session }: { session: PracticeSession }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { settings } = useStores();
  const isSideBySide = useIsShortScreen();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="main" style={styles.screen}>
      {/* This scrolls only if the window is too short for one prompt row and `CoachLine`. */}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.grow, isSideBySide && styles.sideBySide, safeArea]}
      >
        <View style={isSideBySide ? styles.fill : styles.grow}>
          <PracticeHeader session={session} />
          <Prompt session={session} />
        </View>
        <View style={[styles.details, isSideBySide && styles.sideDetails]}>
          <ItemCaption session={session} />
          <CoachLine session={session} />
        </View>
      </ScrollView>
      {session.plan.origin.mode === 'choosing' && <CandidateBar session={session} />}
      <Keyboard
        arrangement={settings.keyboardArrangement}
        onKeyPress={session.pressScreenKey}
        expectedKey={session.guidedKey}
        flash={session.flash}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  details: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: SPACING.md },
  sideDetails: { width: '44%' },
}));
