import { Redirect, router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { createPracticeHref } from '../../core/practice/practiceRequest';
import { isModeUnlocked } from '../../core/practice/stageModes';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { OwnItemsCard } from './OwnItemsCard';
import { RoundRows } from './RoundRows';

const STAGE_KINDS = ['symbol', 'word', 'sentence'] as const;

/** Lists everything that can be practised in one of the extra modes. */
const ModeScreen = observer(function ModeScreen({ mode }: { mode: 'listening' | 'choosing' }) {
  const { sessions } = useStores();
  const unlockedStages = sessions.stages.filter((progress) => isModeUnlocked(progress, mode));
  const groups = STAGE_KINDS.map((kind) => ({
    kind,
    stages: unlockedStages.filter(({ stage }) => stage.kind === kind),
  })).filter(({ stages }) => stages.length > 0);

  function openRound(stageId: number, roundIndex: number): void {
    router.navigate(createPracticeHref({ kind: 'stage', mode, stageId, roundIndex }));
  }

  if (groups.length === 0) return <Redirect href="/" />;
  return (
    <Screen title={t(`library.more.${mode}.title`)} onBack={navigateBack}>
      <Text color="muted">{t(`library.more.${mode}.instructions`)}</Text>
      {sessions.isPathCompleted && <OwnItemsCard mode={mode} />}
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

export function ListeningScreen() {
  return <ModeScreen mode="listening" />;
}

export function ChoosingScreen() {
  return <ModeScreen mode="choosing" />;
}
