import { observer } from 'mobx-react-lite';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '../../storage/stores';
import { Keyboard } from '../../ui/keyboard/Keyboard';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { CoachLine } from './CoachLine';
import { ItemCaption } from './ItemCaption';
import { PracticeHeader } from './PracticeHeader';
import type { PracticeSession } from './PracticeSession';
import { Prompt } from './prompt/Prompt';

/** In a lower window, such as a phone in landscape, the caption goes beside the prompt. */
const MIN_STACKED_HEIGHT = 520;

export const TypingView = observer(function TypingView({ session }: { session: PracticeSession }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { settings } = useStores();
  const isSideBySide = height < MIN_STACKED_HEIGHT && width > height;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.fill, safeArea]}>
        <PracticeHeader session={session} />
        <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
          <Prompt session={session} />
          <View style={[styles.details, isSideBySide && styles.sideDetails]}>
            <ItemCaption session={session} />
            <CoachLine session={session} />
          </View>
        </View>
      </View>
      <Keyboard
        arrangement={settings.keyboardArrangement}
        onKeyPress={session.pressKey}
        getHighlight={session.getKeyHighlight}
      />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  details: { width: '100%', maxWidth: 520, alignSelf: 'center', paddingHorizontal: SPACING.md },
  sideDetails: { width: '44%' },
}));
