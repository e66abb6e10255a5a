import { router } from 'expo-router';
import Ear from 'lucide-react-native/icons/ear';
import Grid from 'lucide-react-native/icons/grid-3x3';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import { observer } from 'mobx-react-lite';

import { findWeakKeys } from '../../core/coach/weakKeys';
import { createPracticeHref } from '../../core/practice/practiceRequest';
import { isModeUnlocked } from '../../core/practice/stageModes';
import { getKeyGlyph } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

const EXTRA_MODES = [
  { mode: 'listening', icon: Ear },
  { mode: 'choosing', icon: ListChecks },
] as const;

/** Each row appears once it can be used. */
export const MorePracticeCard = observer(function MorePracticeCard() {
  const { history, stages } = useStores().sessions;
  const weakKeys = findWeakKeys(history);
  const unlockedModes = EXTRA_MODES.filter(({ mode }) =>
    stages.some((progress) => isModeUnlocked(progress, mode)),
  );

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
      {unlockedModes.map(({ mode, icon }) => (
        <ListRow
          key={mode}
          icon={icon}
          title={t(`library.more.${mode}.title`)}
          description={t(`library.more.${mode}.description`)}
          onPress={() => router.navigate(`/${mode}`)}
        />
      ))}
      <ListRow
        icon={Grid}
        title={t('reference.chart.title')}
        description={t('reference.chart.summary')}
        onPress={() => router.navigate('/symbol-chart')}
      />
    </Card>
  );
});
