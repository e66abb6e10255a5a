import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { BackupRow } from './BackupRow';
import { ResetDialog } from './ResetDialog';
import { RestoreRow } from './RestoreRow';
import { useSettings } from './useSettings';

export const DataSettings = observer(function DataSettings() {
  const { data } = useStores();
  const [current, updateSettings] = useSettings();
  const [isResetting, setIsResetting] = useState(false);
  const quarantinedCount = data.quarantinedRecords.length;

  return (
    <Card title={t('data.title')}>
      {quarantinedCount > 0 && (
        <Notice message={t('data.quarantined', { count: quarantinedCount })} />
      )}
      <SwitchRow
        label={t('data.usageCounts')}
        description={t('data.usageCountsDescription')}
        value={current.analyticsOn}
        onChange={(analyticsOn) => updateSettings({ analyticsOn })}
      />
      <SwitchRow
        label={t('privacy.consent.setting')}
        description={t('privacy.consent.settingDescription')}
        value={current.translationAllowed}
        onChange={(translationAllowed) => updateSettings({ translationAllowed })}
      />
      <BackupRow />
      <RestoreRow />
      <ListRow
        destructive
        icon={Trash}
        title={t('data.reset.title')}
        onPress={() => setIsResetting(true)}
      />
      {isResetting && <ResetDialog onClose={() => setIsResetting(false)} />}
    </Card>
  );
});
