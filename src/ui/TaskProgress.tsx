import { t } from '../i18n/i18n';
import { AnnouncedText } from './AnnouncedText';
import { Button } from './Button';
import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  /** Omit it inside a dialog, whose dismiss button cancels. */
  onCancel?: () => void;
}

/** The progress of a task from `useLongTask`. Render it in place of the control that started it. */
export function TaskProgress({ label, ratio, onCancel }: TaskProgressProps) {
  return (
    <Row gap="md">
      <Column fill gap="sm">
        <AnnouncedText>{label}</AnnouncedText>
        <Row>
          <ProgressBar label={label} ratio={ratio} />
        </Row>
      </Column>
      {onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </Row>
  );
}
