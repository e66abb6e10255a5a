import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { listIntroducedKeys, type Stage } from '../../core/course/course';
import type { StageProgress } from '../../core/records/stageProgress';
import { isZhuyinSymbol } from '../../core/zhuyin/keys';
import { formatPercent, formatRoundTitle } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getCardStyle, getSelectedStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { StageMarker } from './StageMarker';

/** Returns a lesson's symbols, or the first item of the first few rounds. */
function getStagePreview(stage: Stage): string {
  if (stage.kind === 'symbol') return listIntroducedKeys(stage).filter(isZhuyinSymbol).join('');
  const previewedRounds = stage.rounds.slice(0, stage.kind === 'word' ? 3 : 1);
  return previewedRounds.map((round) => round.items[0]?.hanzi).join(' ');
}

/** Returns null unless the stage is partly completed. */
function formatNextRound({ stage, nextRoundIndex, bestAccuracy }: StageProgress): string | null {
  if (nextRoundIndex === null || bestAccuracy === null) return null;
  return t('library.nextRound', {
    number: nextRoundIndex + 1,
    total: stage.rounds.length,
    theme: formatRoundTitle(stage, nextRoundIndex),
    accuracy: formatPercent(bestAccuracy),
  });
}

interface StageRowProps {
  progress: StageProgress;
  onPress: (progress: StageProgress) => void;
}

export function StageRow({ progress, onPress }: StageRowProps) {
  const styles = useStyles();
  const { stage, state, bestAccuracy } = progress;
  const title = t(`course.stageTitles.stage${stage.id}`);
  const accuracy = bestAccuracy === null ? '' : formatPercent(bestAccuracy);
  const nextRound = formatNextRound(progress);
  const subtitle = nextRound ?? getStagePreview(stage);
  const action = accuracy ? t('library.continue') : t('library.start');
  const label = t(`library.stageLabels.${state}`, {
    stageId: stage.id,
    title,
    subtitle,
    action,
    accuracy,
  });

  return (
    <Touchable
      testID={`stage-${stage.id}`}
      aria-label={label}
      onPress={() => onPress(progress)}
      style={styles.row}
    >
      <StageMarker stageId={stage.id} state={state} />
      <View style={[styles.card, styles[state]]}>
        <View style={styles.text}>
          <Text preset="strong" color={state === 'locked' ? 'muted' : 'text'}>
            {title}
          </Text>
          <Text preset="small" color="muted" isChinese={nextRound === null}>
            {subtitle}
          </Text>
        </View>
        {state === 'completed' && (
          <Text preset="strong" color="primary">
            {accuracy}
          </Text>
        )}
        {state === 'available' && <Icon icon={ChevronRight} color="primary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 2 },
  locked: { paddingLeft: SPACING.lg - 1 },
  completed: getCardStyle(colors),
  available: {
    ...getCardStyle(colors),
    paddingVertical: SPACING.lg,
    ...getSelectedStyle(colors),
  },
}));
