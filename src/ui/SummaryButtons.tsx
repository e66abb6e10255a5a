import { type Href, router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/i18n';
import { Button } from './Button';
import { Row } from './layout';
import { useMaxPinnedFontScale } from './theme/screenSize';
import { MaxFontScaleContext } from './theme/theme';

interface SummaryButtonsProps {
  /** Its screen replaces the summary. */
  nextStep: { label: string; href: Href } | undefined;
  onDone: () => void;
}

/** The footer of the summary of a session or a chat. */
export function SummaryButtons({ nextStep, onDone }: SummaryButtonsProps) {
  const maxFontScale = useMaxPinnedFontScale();
  return (
    <MaxFontScaleContext value={maxFontScale}>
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
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'stretch' } });
