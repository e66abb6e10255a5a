import { Redirect, router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { createPracticeHref } from '../../core/practice/practiceRequest';
import { isModeUnlocked } from '../../core/records/stageProgress';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OwnItemsRow } from './OwnItemsRow';
import { RoundRows } from './RoundRows';

const STAGE_KINDS = ['symbol', 'word', 'sentence'] as const;

const MODE = 'listening';

export const ListeningScreen = observer(function ListeningScreen() {
  const { sessions } = useStores();
  const unlockedStages = sessions.stages.filter((progress) => isModeUnlocked(progress, MODE));
  const groups = STAGE_KINDS.map((kind) => ({
    kind,
    stages: unlockedStages.filter(({ stage }) => stage.kind === kind),
  })).filter(({ stages }) => stages.length > 0);

  function openRound(stageId: number, roundIndex: number): void {
    router.navigate(createPracticeHref({ kind: 'stage', mode: MODE, stageId, roundIndex }));
  }

  if (groups.length === 0) return <Redirect href="/" />;
  return (
    <Screen title={t('library.more.listening.title')} onBack={navigateBack}>
      <Text color="muted">{t('library.more.listening.instructions')}</Text>
      {sessions.isPathCompleted && (
        <Card>
          <OwnItemsRow mode={MODE} />
        </Card>
      )}
      {groups.map(({ kind, stages }) => (
        <Card key={kind} title={t(`library.stageKinds.${kind}`)}>
          {stages.map((progress) => (
            <RoundRows
              key={progress.stage.id}
              progress={progress}
              onSelect={(roundIndex) => openRound(progress.stage.id, roundIndex)}
            />
          ))}
        </Card>
      ))}
    </Screen>
  );
});
