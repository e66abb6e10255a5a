import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BAR_CANDIDATE_COUNT } from '../../core/inputMethod/inputMethod';
import { t } from '../../i18n/i18n';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { MAX_KEYS_WIDTH, useKeysHeight } from '../keyboard/keyboardSize';
import { createStylesHook } from '../theme/theme';
import { useAnnouncement } from '../useAnnouncement';
import { CandidateList } from './CandidateList';
import type { Composer } from './Composer';

const BAR_HEIGHT = 48;
const EXPANDED_PAGE_SIZE = 100;
/** Offered while nothing is pending, because the keyboard has no keys for them. */
const EXTRA_CHARACTERS = Array.from('、～…：「」1234567890；（）');

interface CandidateBarProps {
  composer: Composer;
}

const Candidates = observer(function Candidates({ composer }: CandidateBarProps) {
  const [pageCount, setPageCount] = useState(1);
  const { isChoosing } = composer;
  const { highlightedIndex } = composer.state;
  const maxCount =
    highlightedIndex + (isChoosing ? pageCount * EXPANDED_PAGE_SIZE : BAR_CANDIDATE_COUNT);
  const texts = composer.listCandidates(maxCount).map(({ text }) => text);
  useAnnouncement(texts[highlightedIndex]);
  return (
    <>
      <CandidateList
        texts={texts}
        highlightedIndex={highlightedIndex}
        direction={isChoosing ? 'vertical' : 'horizontal'}
        onPick={composer.pickCandidate}
      >
        {isChoosing && texts.length === maxCount && (
          <Chip label={t('composer.showMore')} onPress={() => setPageCount(pageCount + 1)} />
        )}
      </CandidateList>
      <IconButton
        isRepeatable
        icon={isChoosing ? ChevronUp : ChevronDown}
        label={t(isChoosing ? 'composer.collapse' : 'composer.expand')}
        onPress={() => composer.pressKey(isChoosing ? 'ArrowUp' : 'ArrowDown')}
      />
    </>
  );
});

/** One row of candidates above the keys. Expanded, it also takes the height of the keys. */
export const CandidateBar = observer(function CandidateBar({ composer }: CandidateBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keysHeight = useKeysHeight();
  const { status } = composer;
  const height = BAR_HEIGHT + (status === 'choosing' ? keysHeight : 0);
  return (
    <View style={[styles.bar, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View
        role="group"
        aria-label={t(status === 'empty' ? 'composer.extraCharacters' : 'composer.candidates')}
        testID="candidate-bar"
        style={[styles.row, { height }]}
      >
        {status === 'empty' ? (
          <CandidateList
            texts={EXTRA_CHARACTERS}
            direction="horizontal"
            onPick={(index) => composer.insertText(EXTRA_CHARACTERS[index] ?? '')}
          />
        ) : (
          <Candidates key={status} composer={composer} />
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  row: { width: '100%', maxWidth: MAX_KEYS_WIDTH, flexDirection: 'row' },
}));
