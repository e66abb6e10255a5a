import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import type { StageProgress } from '../../core/records/stageProgress';
import { t } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { StagePath } from './StagePath';

/** The finished path as one row, which expands for a replay. */
export function CollapsedPath({ stages }: { stages: readonly StageProgress[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          icon={Check}
          title={t('library.path.title')}
          description={t('library.path.description')}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
      {isExpanded && <StagePath stages={stages} />}
    </>
  );
}
