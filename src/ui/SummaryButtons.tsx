import { type Href, router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/i18n';
import { Button } from './Button';
import { FontScaleLimit } from './FontScaleLimit';
import { Row } from './layout';

interface SummaryButtonsProps {
  /** Its screen replaces the summary. */
  nextStep: { label: string; href: Href } | undefined;
  onDone: () => void;
}

/** The footer of the summary of a session or a chat. */
export function SummaryButtons({ nextStep, onDone }: SummaryButtonsProps) {
  return (
    <FontScaleLimit>
      <Row grow style={styles.row}>
        <Button
          grow={!nextStep}
          variant="secondary"
          testID="summary-done"
          label={t('common.done')}
          onPress={onDone}
        />
        {nextStep && (
          <Button
            grow
            testID="summary-next"
            label={nextStep.label}
            onPress={() => router.replace(nextStep.href)}
          />
        )}
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
