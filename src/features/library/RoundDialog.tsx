import type { StageProgress } from '../../core/records/stageProgress';
import { formatPercent, formatRoundTitle } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';

interface RoundDialogProps {
  progress: StageProgress;
  onSelect: (roundIndex: number) => void;
  onDismiss: () => void;
}

export function RoundDialog({ progress, onSelect, onDismiss }: RoundDialogProps) {
  const { stage, roundAccuracies } = progress;
  return (
    <Dialog
      title={t(`course.stageTitles.stage${stage.id}`)}
      message={t('library.chooseRound')}
      onDismiss={onDismiss}
    >
      {roundAccuracies.map((accuracy, roundIndex) => (
        <ListRow
          key={roundIndex}
          title={formatRoundTitle(stage, roundIndex)}
          detail={accuracy === null ? undefined : formatPercent(accuracy)}
          onPress={() => onSelect(roundIndex)}
        />
      ))}
    </Dialog>
  );
}
