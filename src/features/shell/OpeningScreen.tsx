import { t } from '../../i18n/i18n';
import { CatPanel } from '../../ui/cat/CatPanel';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';

/** Replaces the splash screen while a large store is migrated or its history is rebuilt. */
export function OpeningScreen({ progressRatio }: { progressRatio: number }) {
  return (
    <Screen>
      <CatPanel fill title={t('data.opening')}>
        <Row>
          <ProgressBar label={t('data.opening')} ratio={progressRatio} />
        </Row>
      </CatPanel>
    </Screen>
  );
}
