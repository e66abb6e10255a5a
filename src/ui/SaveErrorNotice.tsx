import { t } from '../i18n/i18n';
import { Button } from './Button';
import { Notice } from './Notice';

export function SaveErrorNotice({ message, onRetry }: { message: string; onRetry: () => void }) {
  return (
    <Notice isError message={message}>
      <Button label={t('common.saveAgain')} onPress={onRetry} />
    </Notice>
  );
}
