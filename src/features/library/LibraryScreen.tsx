import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';

import { createPracticeHref } from '../../core/practice/practiceRequest';
import type { StageProgress } from '../../core/records/stageProgress';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Cat } from '../../ui/cat/Cat';
import { SpeechBubble } from '../../ui/cat/SpeechBubble';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { RoundDialog } from './RoundDialog';
import { StageRow } from './StageRow';

export const LibraryScreen = observer(function LibraryScreen() {
  const { sessions } = useStores();
  const [replayedStage, setReplayedStage] = useState<StageProgress | null>(null);
  const currentStage = sessions.stages.find(({ state }) => state === 'available')?.stage;
  const greeting = currentStage
    ? t(`library.greetings.stage${currentStage.id}`)
    : t('library.greetings.completed');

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
    <Screen isTab title={t('common.tabs.library')}>
      <Row>
        <Cat size={68} mood={currentStage ? 'calm' : 'happy'} />
        <SpeechBubble message={greeting} />
      </Row>
      <View>
        {sessions.stages.map((progress) => (
          <StageRow key={progress.stage.id} progress={progress} onPress={openStage} />
        ))}
      </View>
      {replayedStage && (
        <RoundDialog
          progress={replayedStage}
          onSelect={(roundIndex) => openRound(replayedStage.stage.id, roundIndex)}
          onDismiss={() => setReplayedStage(null)}
        />
      )}
    </Screen>
  );
});
