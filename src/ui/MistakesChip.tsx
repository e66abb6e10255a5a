import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { t } from '../i18n/i18n';
import { Chip } from './Chip';
import { FontScaleLimit } from './FontScaleLimit';

/** A header button that opens Mistakes. */
export function MistakesChip({ count }: { count: number }) {
  return (
    <FontScaleLimit>
      <Chip
        icon={RotateCcw}
        label={t('mistakes.count', { count })}
        onPress={() => router.navigate('/mistakes')}
      />
    </FontScaleLimit>
  );
}
