import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { createPracticeHref } from '../../core/practice/practiceRequest';
import type { StageProgress } from '../../core/records/stageProgress';
import { t } from '../../i18n/i18n';
import { Dialog } from '../../ui/Dialog';
import { showToast } from '../../ui/toast';
import { RoundRows } from './RoundRows';
import { StageRow } from './StageRow';

export function StagePath({ stages }: { stages: readonly StageProgress[] }) {
  const [replayedStage, setReplayedStage] = useState<StageProgress | null>(null);

  function openRound(stageId: number, roundIndex: number): void {
    setReplayedStage(null);
    router.navigate(createPracticeHref({ kind: 'stage', stageId, roundIndex }));
  }

  function openStage(progress: StageProgress): void {
    const { stage, state, nextRoundIndex } = progress;
    if (state === 'locked') showToast(t('library.lockedToast'));
    else if (state === 'completed' && stage.rounds.length > 1) setReplayedStage(progress);
    else openRound(stage.id, nextRoundIndex ?? 0);
  }

  return (
    <View>
      {stages.map((progress) => (
        <StageRow key={progress.stage.id} progress={progress} onPress={openStage} />
      ))}
      {replayedStage && (
        <Dialog
          title={t(`course.stageTitles.stage${replayedStage.stage.id}`)}
          message={t('library.chooseRound')}
          onDismiss={() => setReplayedStage(null)}
        >
          <RoundRows
            showAccuracy
            progress={replayedStage}
            onSelect={(roundIndex) => openRound(replayedStage.stage.id, roundIndex)}
          />
        </Dialog>
      )}
    </View>
  );
}
