import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { isChatUnlocked } from '../../core/chat/chatProgress';
import { createPracticeHref } from '../../core/practice/practiceRequest';
import { findCurrentStage, type StageProgress } from '../../core/records/stageProgress';
import { t } from '../../i18n/i18n';
import { countMistakes } from '../../storage/queries';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Cat } from '../../ui/cat/Cat';
import { SpeechBubble } from '../../ui/cat/SpeechBubble';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { KeyboardGuideLink } from '../../ui/KeyboardGuideLink';
import { Row } from '../../ui/layout';
import { MistakesChip } from '../../ui/MistakesChip';
import { ResponsiveColumns } from '../../ui/ResponsiveColumns';
import { Screen } from '../../ui/Screen';
import { ChatRow } from './ChatRow';
import { CollapsedPath } from './CollapsedPath';
import { MorePracticeCard } from './MorePracticeCard';
import { NextPacks } from './NextPacks';
import { OwnItemsRow } from './OwnItemsRow';
import { StagePath } from './StagePath';
import { TodayCard } from './TodayCard';

const LibraryDuringPath = observer(function LibraryDuringPath() {
  const { stages, history } = useStores().sessions;
  const currentStage = findCurrentStage(stages)?.stage;
  return (
    <ResponsiveColumns
      first={
        <>
          {stages.some(({ state }) => state === 'completed') && <TodayCard />}
          {currentStage && (
            <Row>
              <Cat size={68} />
              <SpeechBubble message={t(`library.greetings.stage${currentStage.id}`)} />
            </Row>
          )}
          <StagePath stages={stages} />
        </>
      }
      second={
        <>
          {isChatUnlocked(stages) && (
            <Card>
              <ChatRow history={history} />
            </Card>
          )}
          <MorePracticeCard />
        </>
      }
    />
  );
});

const LibraryAfterPath = observer(function LibraryAfterPath() {
  const { stages, history } = useStores().sessions;
  return (
    <ResponsiveColumns
      first={
        <>
          <TodayCard />
          <Card>
            <ChatRow history={history} />
            <OwnItemsRow mode="typing" />
          </Card>
          <CollapsedPath stages={stages} />
        </>
      }
      second={
        <>
          <NextPacks />
          <MorePracticeCard />
          <KeyboardGuideLink />
        </>
      }
    />
  );
});

/** Stays in view, because the current stage's row can be below the visible area. */
function ContinueButton({ progress: { stage, nextRoundIndex } }: { progress: StageProgress }) {
  const roundIndex = nextRoundIndex ?? 0;
  return (
    <FontScaleLimit>
      <Button
        grow
        label={t('common.next', { title: t(`course.stageTitles.stage${stage.id}`) })}
        onPress={() =>
          router.navigate(createPracticeHref({ kind: 'stage', stageId: stage.id, roundIndex }))
        }
      />
    </FontScaleLimit>
  );
}

export const LibraryScreen = observer(function LibraryScreen() {
  const stores = useStores();
  const { stages, isPathCompleted } = stores.sessions;
  const progress = findCurrentStage(stages);
  return (
    <Screen
      // Each layout starts scrolled to its top.
      key={isPathCompleted ? 'afterPath' : 'duringPath'}
      footer={progress && <ContinueButton progress={progress} />}
      isTab
      width="wide"
      title={t('common.tabs.library')}
      headerActions={<MistakesChip count={countMistakes(stores)} />}
    >
      {isPathCompleted ? <LibraryAfterPath /> : <LibraryDuringPath />}
    </Screen>
  );
});
