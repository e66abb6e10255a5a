import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import {
  assignColumnRole,
  COLUMN_ROLES,
  type ColumnRole,
  type Table,
} from '../../../core/importing/table/table';
import { t } from '../../../i18n/i18n';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { DiscardDialog } from '../../../ui/navigation/DiscardDialog';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

interface ColumnProps {
  table: Table;
  columnIndex: number;
}

function ColumnButton({ table, columnIndex, onPress }: ColumnProps & { onPress: () => void }) {
  const styles = useStyles();
  const role = table.roles[columnIndex] ?? 'skip';
  const roleName = t(`addItem.columns.roles.${role}`);
  const example = table.exampleCells[columnIndex] ?? '';
  const color = role === 'skip' ? 'text' : 'primary';
  return (
    <Touchable
      aria-label={t('addItem.columns.button', { number: columnIndex + 1, example, role: roleName })}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.role, role !== 'skip' && styles.usedRole]}>
        <Text preset="caption" color={color} style={styles.roleName}>
          {roleName}
        </Text>
        <Icon icon={ChevronDown} color={color} size={14} />
      </View>
      <Text centered preset="small" numberOfLines={1} style={styles.example}>
        {example}
      </Text>
    </Touchable>
  );
}

interface RoleDialogProps extends ColumnProps {
  onSelect: (role: ColumnRole) => void;
  onDismiss: () => void;
}

function RoleDialog({ table, columnIndex, onSelect, onDismiss }: RoleDialogProps) {
  const title = t('addItem.columns.question', { number: columnIndex + 1 });
  const cells = [table.header?.[columnIndex], table.exampleCells[columnIndex]];
  return (
    <Dialog title={title} message={cells.filter(Boolean).join('\n')} onDismiss={onDismiss}>
      <Row wrap role="radiogroup" aria-label={title}>
        {COLUMN_ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`addItem.columns.roles.${role}`)}
            selected={role === table.roles[columnIndex]}
            onPress={() => onSelect(role)}
          />
        ))}
      </Row>
    </Dialog>
  );
}

interface ColumnsCardProps {
  table: Table;
  /** True if a change would discard edits, so that it must be confirmed. */
  hasEdits: boolean;
  onChange: (roles: readonly ColumnRole[]) => void;
}

/** Shows what each column of a table was taken for, and lets the learner change it. */
export function ColumnsCard({ table, hasEdits, onChange }: ColumnsCardProps) {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [unconfirmedRoles, setUnconfirmedRoles] = useState<ColumnRole[] | null>(null);

  function applyRoles(roles: readonly ColumnRole[]): void {
    setUnconfirmedRoles(null);
    onChange(roles);
  }

  function selectRole(columnIndex: number, role: ColumnRole): void {
    setOpenIndex(null);
    if (role === table.roles[columnIndex]) return;
    const roles = assignColumnRole(table.roles, columnIndex, role);
    if (hasEdits) setUnconfirmedRoles(roles);
    else applyRoles(roles);
  }

  return (
    <Card style={styles.card}>
      <Text preset="small" color="muted">
        {t('addItem.columns.help')}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.columns}
      >
        {table.exampleCells.map(
          (example, index) =>
            example !== '' && (
              <ColumnButton
                key={index}
                table={table}
                columnIndex={index}
                onPress={() => setOpenIndex(index)}
              />
            ),
        )}
      </ScrollView>
      {!table.roles.includes('chinese') && (
        <Text preset="small" color="danger" role="alert">
          {t('addItem.columns.chineseRequired')}
        </Text>
      )}
      {openIndex !== null && (
        <RoleDialog
          table={table}
          columnIndex={openIndex}
          onSelect={(role) => selectRole(openIndex, role)}
          onDismiss={() => setOpenIndex(null)}
        />
      )}
      {unconfirmedRoles && (
        <DiscardDialog
          request={{
            confirm: () => applyRoles(unconfirmedRoles),
            cancel: () => setUnconfirmedRoles(null),
          }}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md },
  columns: { gap: SPACING.sm },
  column: { alignItems: 'center', gap: SPACING.xs },
  role: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.line,
  },
  usedRole: { backgroundColor: colors.primaryTint },
  roleName: { fontWeight: '600' },
  example: { maxWidth: 88 },
}));
