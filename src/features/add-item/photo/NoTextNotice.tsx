import { t } from '../../../i18n/i18n';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import type { NoTextCause } from './PhotoImport';

export function NoTextNotice({ cause }: { cause: NoTextCause | 'undecodable' }) {
  return (
    <Notice isError message={t('photo.noText')}>
      <Text preset="small">{t(`photo.noTextAdvice.${cause}`)}</Text>
    </Notice>
  );
}
