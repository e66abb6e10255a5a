import type { StageProgress } from '../../core/records/stageProgress';
import { formatPercent, formatRoundTitle } from '../../i18n/format';
import { ListRow } from '../../ui/ListRow';

interface RoundRowsProps {
  progress: StageProgress;
  showAccuracy?: boolean;
  onSelect: (roundIndex: number) => void;
}

export function RoundRows({ progress, showAccuracy, onSelect }: RoundRowsProps) {
  return progress.roundAccuracies.map((accuracy, roundIndex) => (
    <ListRow
      key={roundIndex}
      title={formatRoundTitle(progress.stage, roundIndex)}
      detail={showAccuracy && accuracy !== null ? formatPercent(accuracy) : undefined}
      onPress={() => onSelect(roundIndex)}
    />
  ));
}
