import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getKeyGlyph, isToneKey } from '../../core/zhuyin/keys';
import { convertSyllableToPinyin, convertSymbolToPinyin } from '../../core/zhuyin/pinyin';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { getCardStyle, getSelectedStyle } from '../../ui/Card';
import { KeyboardGuideLink } from '../../ui/KeyboardGuideLink';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADII } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { ChartDetails } from './ChartDetails';
import { CHART_SECTIONS, type ChartEntry } from './chartEntries';

/** In a narrower window, seven cells would be smaller than a touch target. */
const MIN_SEVEN_COLUMN_WIDTH = 360;

/** A tone has no letter, so its example stands for it. */
function getEntryPinyin({ keys, example }: ChartEntry): string {
  return isToneKey(keys)
    ? convertSyllableToPinyin(example.zhuyin.join(''))
    : convertSymbolToPinyin(keys);
}

export function SymbolChartScreen() {
  const styles = useStyles();
  const { clipPlayer } = useServices();
  const { settings } = useStores();
  const [selectedEntry, setSelectedEntry] = useState<ChartEntry>();
  const columnCount = useWindowDimensions().width >= MIN_SEVEN_COLUMN_WIDTH ? 7 : 6;

  function selectEntry(entry: ChartEntry): void {
    setSelectedEntry(entry);
    clipPlayer.playClip((entry.introduction ?? entry.example).id, settings.current.voice);
  }

  function renderEntry(entry: ChartEntry) {
    return (
      <Touchable
        key={entry.keys}
        isRepeatable
        testID="chart-entry"
        aria-expanded={entry === selectedEntry}
        onPress={() => selectEntry(entry)}
        style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
      >
        <View style={[styles.face, entry === selectedEntry && styles.selectedFace]}>
          <Text
            allowFontScaling={false}
            style={entry.keys.length > 1 ? styles.compound : styles.symbol}
          >
            {getKeyGlyph(entry.keys)}
          </Text>
          <Text preset="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {getEntryPinyin(entry)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <Screen
      title={t('reference.chart.title')}
      onBack={navigateBack}
      footer={selectedEntry && <ChartDetails entry={selectedEntry} />}
    >
      <Text preset="small" color="muted">
        {t('reference.chart.help')}
      </Text>
      {CHART_SECTIONS.map(({ name, entries }) => (
        <Column key={name} gap="xs">
          <Text preset="strong" role="heading" aria-level={2}>
            {t(`reference.chart.sections.${name}`)}
          </Text>
          <View style={styles.grid}>{entries.map(renderEntry)}</View>
        </Column>
      ))}
      <KeyboardGuideLink />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { padding: 2 },
  face: {
    ...getCardStyle(colors),
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
  },
  selectedFace: getSelectedStyle(colors),
  symbol: { fontSize: 22, lineHeight: 27 },
  compound: { fontSize: 18, lineHeight: 27 },
}));
