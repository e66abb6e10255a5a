import { router } from 'expo-router';
import Brain from 'lucide-react-native/icons/brain';

import { STAGES } from '../../../core/course/course';
import { PRACTICE_MODES } from '../../../core/practice/practiceModes';
import { createPracticeHref } from '../../../core/practice/practiceRequest';
import type { SessionOrigin } from '../../../core/records/createSession';
import { t } from '../../../i18n/i18n';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';

/** After a lesson of the path, offers to ask its symbols from memory. */
export function CheckOffer({ origin }: { origin: SessionOrigin }) {
  const stage = STAGES.find(({ id }) => id === origin.stageId);
  if (stage?.kind !== 'symbol' || !PRACTICE_MODES[origin.mode].advancesPath) return null;
  return (
    <Card>
      <ListRow
        icon={Brain}
        title={t('practice.summary.check')}
        description={t('practice.summary.checkDescription')}
        onPress={() => router.replace(createPracticeHref({ kind: 'check', stageId: stage.id }))}
      />
    </Card>
  );
}
