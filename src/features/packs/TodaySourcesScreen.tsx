import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { listTopics } from '../../core/packs/packs';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { isSourceEnabled } from '../../storage/todayQueries';
import { Card } from '../../ui/Card';
import { CheckboxIcon } from '../../ui/CheckboxIcon';
import { getGroupCheckedState } from '../../ui/checkedState';
import { prependUnsorted } from '../../ui/folders/folderNames';
import { List } from '../../ui/List';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { showStorageError } from '../../ui/storageErrors';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';

interface SourceCheckboxProps {
  name: string;
  sourceIds: readonly string[];
  isGroup?: boolean;
}

const SourceCheckbox = observer(function SourceCheckbox({
  name,
  sourceIds,
  isGroup,
}: SourceCheckboxProps) {
  const stores = useStores();
  const enabledCount = sourceIds.filter((sourceId) => isSourceEnabled(stores, sourceId)).length;
  const checked = getGroupCheckedState(enabledCount, sourceIds.length);

  function toggleSources(): void {
    const previousIds = stores.settings.current.disabledSourceIds;
    const disabledSourceIds =
      checked === true ? union(previousIds, sourceIds) : difference(previousIds, sourceIds);
    stores.settings.updateSettings({ disabledSourceIds }).catch(showStorageError);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={toggleSources}
      style={[styles.row, !isGroup && styles.indented]}
    >
      <CheckboxIcon checked={checked} />
      <Text preset={isGroup ? 'strong' : 'body'} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
});

export const TodaySourcesScreen = observer(function TodaySourcesScreen() {
  const { words } = useStores();
  const groups = [
    { id: 'folders', name: t('today.sources.folders'), sources: prependUnsorted(words.folders) },
    ...listTopics().map(({ id, packs }) => ({
      id,
      name: t(`packs.topicTitles.${id}`),
      sources: packs.map((pack) => ({ id: pack.id, name: t(`packs.packTitles.${pack.id}`) })),
    })),
  ];
  return (
    <Screen scrollable={false} title={t('today.sources.title')} onBack={navigateBack}>
      <List
        data={groups}
        initialNumToRender={4}
        ListHeaderComponent={
          <Text preset="small" color="muted">
            {t('today.sources.help')}
          </Text>
        }
        renderItem={({ item: { name, sources } }) => (
          <Card style={styles.group}>
            <SourceCheckbox isGroup name={name} sourceIds={sources.map(({ id }) => id)} />
            {sources.map((source) => (
              <SourceCheckbox key={source.id} name={source.name} sourceIds={[source.id]} />
            ))}
          </Card>
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  group: { gap: 0, marginTop: SPACING.md, paddingVertical: SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  indented: { paddingLeft: SPACING.xl },
  name: { flex: 1 },
});
