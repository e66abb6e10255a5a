import { router } from 'expo-router';
import Ear from 'lucide-react-native/icons/ear';
import Grid from 'lucide-react-native/icons/grid-3x3';
import PenLine from 'lucide-react-native/icons/pen-line';
import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';

import { isChatUnlocked } from '../../core/chat/chatProgress';
import { listWeakKeys } from '../../core/coach/weakKeys';
import { createPracticeHref } from '../../core/practice/practiceRequest';
import { isModeUnlocked } from '../../core/records/stageProgress';
import { getKeyGlyph } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** Each row appears once it can be used. */
export const MorePracticeCard = observer(function MorePracticeCard() {
  const { history, stages } = useStores().sessions;
  const weakKeys = listWeakKeys(history).map(({ key }) => key);

  return (
    <Card title={t('library.more.title')}>
      {weakKeys.length > 0 && (
        <ListRow
          icon={Target}
          title={t('library.more.weakKeys')}
          description={weakKeys.map(getKeyGlyph).join(' ')}
          onPress={() => router.navigate(createPracticeHref({ kind: 'weakKeys' }))}
        />
      )}
      {stages.some((progress) => isModeUnlocked(progress, 'listening')) && (
        <ListRow
          icon={Ear}
          title={t('library.more.listening.title')}
          description={t('library.more.listening.description')}
          onPress={() => router.navigate('/listening')}
        />
      )}
      {isChatUnlocked(stages) && (
        <ListRow
          icon={PenLine}
          title={t('writing.title')}
          description={t('writing.summary')}
          onPress={() => router.navigate('/write')}
        />
      )}
      <ListRow
        icon={Grid}
        title={t('reference.chart.title')}
        description={t('reference.chart.summary')}
        onPress={() => router.navigate('/symbol-chart')}
      />
    </Card>
  );
});
