import { t } from '../../i18n/i18n';
import { Column } from '../layout';
import { Text } from '../Text';

interface FolderSummaryProps {
  name: string;
  itemCount: number;
}

/** Returns the accessibility label for a control that contains a `FolderSummary`. */
export function formatFolderSummary({ name, itemCount }: FolderSummaryProps): string {
  return t('words.folderLabel', { name, itemCount: t('items.count', { count: itemCount }) });
}

export function FolderSummary({ name, itemCount }: FolderSummaryProps) {
  return (
    <Column fill>
      <Text preset="strong">{name}</Text>
      <Text preset="small" color="muted">
        {t('items.count', { count: itemCount })}
      </Text>
    </Column>
  );
}
