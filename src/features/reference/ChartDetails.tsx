import { StyleSheet } from 'react-native';

import { isZhuyinSymbol } from '../../core/zhuyin/keys';
import { convertSyllableToPinyin, convertSymbolToPinyin } from '../../core/zhuyin/pinyin';
import { NEUTRAL_TONE, replaceTone } from '../../core/zhuyin/syllable';
import { formatMemoryAid } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { getMeaning } from '../../i18n/meanings';
import { AnnouncedText } from '../../ui/AnnouncedText';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { ChartEntry } from './chartEntries';

function describeEntry({ keys, introduction }: ChartEntry): { title: string; note?: string } {
  if (introduction?.introducedKey) {
    const memoryAid = formatMemoryAid(introduction.introducedKey);
    return isZhuyinSymbol(keys)
      ? { title: getMeaning(introduction), note: memoryAid }
      : { title: memoryAid };
  }
  const [first = '', second = ''] = keys;
  const pinyinAlone = convertSyllableToPinyin(replaceTone(keys, NEUTRAL_TONE));
  return {
    title: t('reference.chart.compound', { pinyin: convertSymbolToPinyin(keys), first, second }),
    note: t('reference.chart.compoundAlone', { pinyin: pinyinAlone }),
  };
}

export function ChartDetails({ entry }: { entry: ChartEntry }) {
  const { title, note } = describeEntry(entry);
  const { hanzi, zhuyin } = entry.example;
  const meaning = getMeaning(entry.example);
  return (
    <Card testID="chart-details" style={styles.card}>
      <Column gap="xs">
        <AnnouncedText preset="strong" maxFontSizeMultiplier={1.4}>
          {title}
        </AnnouncedText>
        {note !== undefined && (
          <Text preset="small" maxFontSizeMultiplier={1.4}>
            {note}
          </Text>
        )}
        <Text preset="small" color="muted" maxFontSizeMultiplier={1.4}>
          {t('reference.chart.example', { hanzi, syllable: zhuyin.join(' '), meaning })}
        </Text>
      </Column>
    </Card>
  );
}

// On a short screen, the footer is a row.
const styles = StyleSheet.create({ card: { flexGrow: 1, flexShrink: 1 } });
