import { Redirect, router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { listTopics } from '../../core/packs/packs';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { PackTiles } from '../../ui/PackTiles';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

export const PacksScreen = observer(function PacksScreen() {
  const { history, isPathCompleted } = useStores().sessions;
  if (!isPathCompleted) return <Redirect href="/" />;
  return (
    <Screen scrollable={false} title={t('packs.title')} onBack={navigateBack}>
      <List
        data={listTopics()}
        extraData={history}
        initialNumToRender={3}
        ListHeaderComponent={
          <Card>
            <ListRow
              icon={ListChecks}
              title={t('today.sources.title')}
              description={t('today.sources.summary')}
              onPress={() => router.navigate('/today-sources')}
            />
          </Card>
        }
        renderItem={({ item: topic }) => (
          <Column gap="sm" style={styles.topic}>
            <Text preset="strong" role="heading" aria-level={2}>
              {t(`packs.topicTitles.${topic.id}`)}
            </Text>
            <PackTiles packs={topic.packs} history={history} />
          </Column>
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ topic: { marginTop: SPACING.lg } });
