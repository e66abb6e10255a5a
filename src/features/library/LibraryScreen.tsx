import { observer } from 'mobx-react-lite';

import { t } from '../../i18n/i18n';
import { countMistakes } from '../../storage/queries';
import { useStores } from '../../storage/stores';
import { Cat } from '../../ui/cat/Cat';
import { SpeechBubble } from '../../ui/cat/SpeechBubble';
import { KeyboardGuideLink } from '../../ui/KeyboardGuideLink';
import { Row } from '../../ui/layout';
import { MistakesChip } from '../../ui/MistakesChip';
import { ResponsiveColumns } from '../../ui/ResponsiveColumns';
import { Screen } from '../../ui/Screen';
import { MorePracticeCard } from './MorePracticeCard';
import { OwnItemsCard } from './OwnItemsCard';
import { StagePath } from './StagePath';

export const LibraryScreen = observer(function LibraryScreen() {
  const stores = useStores();
  const { stages, isPathCompleted } = stores.sessions;
  const currentStage = stages.find(({ state }) => state === 'available')?.stage;
  const greeting = currentStage
    ? t(`library.greetings.stage${currentStage.id}`)
    : t('library.greetings.completed');

  return (
    <Screen
      isTab
      width="wide"
      title={t('common.tabs.library')}
      headerActions={<MistakesChip count={countMistakes(stores)} />}
    >
      <Row>
        <Cat size={68} mood={currentStage ? 'calm' : 'happy'} />
        <SpeechBubble message={greeting} />
      </Row>
      <ResponsiveColumns
        first={<StagePath stages={stages} />}
        second={
          <>
            {isPathCompleted && <OwnItemsCard mode="typing" />}
            {isPathCompleted && <KeyboardGuideLink />}
            <MorePracticeCard />
          </>
        }
      />
    </Screen>
  );
});
