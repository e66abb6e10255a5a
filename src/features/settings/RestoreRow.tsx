import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { MAX_BACKUP_BYTES } from '../../storage/backup/backup';
import { ListRow } from '../../ui/ListRow';
import { RestoreDialog, type RestoreStep } from './RestoreDialog';

export function RestoreRow() {
  const { files } = useServices();
  const [step, setStep] = useState<RestoreStep | null>(null);

  async function pickBackup(): Promise<void> {
    try {
      const result = await files.pickFile(MAX_BACKUP_BYTES);
      if (result.status === 'picked') setStep({ status: 'checking', bytes: result.bytes });
      if (result.status === 'tooLarge') {
        setStep({ status: 'refused', message: t('data.restore.errors.tooLarge') });
      }
    } catch {
      setStep({ status: 'refused', message: t('common.readFailed') });
    }
  }

  return (
    <>
      <ListRow icon={Upload} title={t('data.restore.title')} onPress={() => void pickBackup()} />
      {step && <RestoreDialog step={step} onStepChange={setStep} />}
    </>
  );
}
