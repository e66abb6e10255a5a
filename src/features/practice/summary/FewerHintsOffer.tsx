import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { getAccuracy, type Totals } from '../../../core/records/totals';
import { t } from '../../../i18n/i18n';
import { useStores } from '../../../storage/stores';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { showStorageError } from '../../../ui/storageErrors';

const MIN_ACCURACY = 0.95;
const MIN_KEYSTROKES = 30;
const NEXT_HINT_LEVELS = { always: 'afterError', afterError: 'never', never: null } as const;

/** After a high score, offers the next lower hint level, so that copying turns into recall. */
export const FewerHintsOffer = observer(function FewerHintsOffer({ totals }: { totals: Totals }) {
  const { settings } = useStores();
  const [hints] = useState(NEXT_HINT_LEVELS[settings.current.hints]);
  const isHighScore =
    totals.keystrokeCount >= MIN_KEYSTROKES && getAccuracy(totals) >= MIN_ACCURACY;
  if (!hints || !isHighScore) return null;
  if (settings.current.hints === hints)
    return <Notice message={t('practice.fewerHints.accepted')} />;
  return (
    <Notice message={t('practice.fewerHints.offer')}>
      <Row>
        <Chip
          label={t(`practice.fewerHints.${hints}`)}
          onPress={() => void settings.updateSettings({ hints }).catch(showStorageError)}
        />
      </Row>
    </Notice>
  );
});
