import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { findPack, listPackItems } from '../../core/packs/packs';
import { createPracticeHref } from '../../core/practice/practiceRequest';
import { getStrength } from '../../core/review/strength';
import { t } from '../../i18n/i18n';
import { getMeaning } from '../../i18n/meanings';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { getListCardStyle } from '../../ui/Card';
import { AnnotatedText } from '../../ui/items/AnnotatedText';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { StrengthMeter } from '../../ui/StrengthMeter';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';

export const PackScreen = observer(function PackScreen() {
  const styles = useStyles();
  const { history, isPathCompleted } = useStores().sessions;
  const pack = findPack(useLocalSearchParams<{ packId: string }>().packId);
  if (!pack || !isPathCompleted) return <Redirect href="/" />;
  return (
    <Screen
      scrollable={false}
      title={t(`packs.packTitles.${pack.id}`)}
      onBack={navigateBack}
      footer={
        <Button
          grow
          label={t('packs.practise')}
          onPress={() => router.replace(createPracticeHref({ kind: 'pack', packId: pack.id }))}
        />
      }
    >
      <List
        tabIndex={0}
        data={listPackItems(pack)}
        extraData={history}
        renderItem={({ item }) => (
          <View accessible style={styles.row}>
            <Column fill gap="xs">
              <AnnotatedText hanzi={item.hanzi} zhuyin={item.zhuyin} />
              <Text color="muted">{getMeaning(item)}</Text>
            </Column>
            <StrengthMeter strength={getStrength(history, item.id)} />
          </View>
        )}
      />
    </Screen>
  );
});

const useStyles = createStylesHook((colors) => ({ row: getListCardStyle(colors) }));
