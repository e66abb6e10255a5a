import { countBy } from 'es-toolkit/array/countBy';
import { observer } from 'mobx-react-lite';

import { getItemKind } from '../../core/typing/typingTarget';
import { SYMBOLS } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { listRecalledItems } from '../../storage/queries';
import { useStores } from '../../storage/stores';
import { Column } from '../../ui/layout';
import { StatTiles } from '../../ui/StatTiles';
import { Text } from '../../ui/Text';

export const KnownItems = observer(function KnownItems() {
  const {
    symbol = 0,
    word = 0,
    sentence = 0,
  } = countBy(listRecalledItems(useStores()), getItemKind);
  return (
    <Column testID="known-items" gap="sm">
      <Text preset="strong" role="heading" aria-level={2}>
        {t('records.known.title')}
      </Text>
      <StatTiles
        statistics={[
          { label: t('records.known.symbols', { total: SYMBOLS.length }), value: symbol },
          { label: t('records.known.words', { count: word }), value: word },
          { label: t('records.known.sentences', { count: sentence }), value: sentence },
        ]}
      />
      {symbol + word + sentence === 0 && (
        <Text preset="small" color="muted">
          {t('records.known.help')}
        </Text>
      )}
    </Column>
  );
});
