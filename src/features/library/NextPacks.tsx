import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { listNextPacks } from '../../storage/todayQueries';
import { Column, Row } from '../../ui/layout';
import { PackTiles } from '../../ui/PackTiles';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

const TILE_COUNT = 2;

export const NextPacks = observer(function NextPacks() {
  const stores = useStores();
  return (
    <Column>
      <Row>
        <Text preset="strong" role="heading" aria-level={2} style={styles.title}>
          {t('packs.title')}
        </Text>
        <Touchable onPress={() => router.navigate('/packs')} style={styles.link}>
          <Text preset="strong" color="primary">
            {t('packs.seeAll')}
          </Text>
        </Touchable>
      </Row>
      <PackTiles packs={listNextPacks(stores, TILE_COUNT)} history={stores.sessions.history} />
    </Column>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: SPACING.md },
});
