import { router } from 'expo-router';
import { View } from 'react-native';

import { listPackItems, type Pack } from '../core/packs/packs';
import type { PracticeHistory } from '../core/records/practiceHistory';
import { countSeenItems } from '../core/review/strength';
import { t } from '../i18n/i18n';
import { getCardStyle } from './Card';
import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

const PREVIEW_ITEM_COUNT = 2;

/** Two tiles a row, each with a pack's first words, its title and how much of it was seen. */
export function PackTiles({
  packs,
  history,
}: {
  packs: readonly Pack[];
  history: PracticeHistory;
}) {
  const styles = useStyles();

  function renderTile(pack: Pack) {
    const items = listPackItems(pack);
    const seenCount = countSeenItems(history, items);
    return (
      <View key={pack.id} style={styles.cell}>
        <Touchable
          testID="pack-tile"
          onPress={() => router.navigate(`/pack/${pack.id}`)}
          style={styles.tile}
        >
          <Column style={styles.text}>
            <Text isChinese numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.preview}>
              {items
                .slice(0, PREVIEW_ITEM_COUNT)
                .map(({ hanzi }) => hanzi)
                .join(' ')}
            </Text>
            <Text preset="small" maxFontSizeMultiplier={1.4} style={styles.title}>
              {t(`packs.packTitles.${pack.id}`)}
            </Text>
          </Column>
          <Row>
            <ProgressBar
              label={t('packs.progress', { seenCount, count: items.length })}
              ratio={seenCount / items.length}
            />
          </Row>
        </Touchable>
      </View>
    );
  }

  return <View style={styles.grid}>{packs.map(renderTile)}</View>;
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  tile: { ...getCardStyle(colors), flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  text: { flexGrow: 1 },
  preview: { fontSize: 20, lineHeight: 30 },
  title: { fontWeight: '600' },
}));
