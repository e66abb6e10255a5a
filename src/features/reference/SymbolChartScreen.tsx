import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';

import { isZhuyinSymbol } from '../../core/zhuyin/keys';
import { convertSyllableToPinyin, convertSymbolToPinyin } from '../../core/zhuyin/pinyin';
import { formatMemoryAid } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { getListCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { KeyCap } from '../../ui/keyboard/KeyCap';
import { KeyboardGuideLink } from '../../ui/KeyboardGuideLink';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { CHART_ENTRIES, type ChartEntry } from './chartEntries';

function ChartCard({ entry }: { entry: ChartEntry }) {
  const styles = useStyles();
  const { clipPlayer } = useServices();
  const { settings } = useStores();
  const { key, introduction, example } = entry;
  const syllable = example.zhuyin.join('');
  const isSymbol = isZhuyinSymbol(key);

  return (
    <Touchable
      testID="chart-entry"
      onPress={() => clipPlayer.playClip(introduction.id, settings.current.voice)}
      style={styles.card}
    >
      <Column gap="xs">
        <KeyCap zhuyinKey={key} />
        <Text preset="strong" color="primary" centered>
          {isSymbol ? convertSymbolToPinyin(key) : convertSyllableToPinyin(syllable)}
        </Text>
      </Column>
      <Column fill gap="xs">
        {isSymbol && <Text preset="strong">{introduction.meaning}</Text>}
        <Text preset="small">{formatMemoryAid(key)}</Text>
        <Text preset="small" color="muted">
          {t('reference.chart.example', {
            hanzi: example.hanzi,
            syllable,
            meaning: example.meaning,
          })}
        </Text>
      </Column>
      <Icon icon={Volume2} color="primary" size={20} />
    </Touchable>
  );
}

export function SymbolChartScreen() {
  const styles = useStyles();
  return (
    <Screen width="wide" title={t('reference.chart.title')} onBack={navigateBack}>
      <KeyboardGuideLink />
      <Text color="muted">{t('reference.chart.help')}</Text>
      <View style={styles.grid}>
        {CHART_ENTRIES.map((entry) => (
          <ChartCard key={entry.key} entry={entry} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  card: { ...getListCardStyle(colors), flexGrow: 1, flexShrink: 1, flexBasis: 320 },
}));
