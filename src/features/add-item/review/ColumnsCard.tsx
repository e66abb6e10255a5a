import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import {
  assignColumnRole,
  COLUMN_ROLES,
  type ColumnRole,
  type Table,
} from '../../../core/importing/table/table';
import { t } from '../../../i18n/i18n';
import type { ButtonProps } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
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
      <Text
        centered
        isChinese={role === 'chinese'}
        preset="small"
        numberOfLines={1}
        style={styles.example}
      >
        {example}
      </Text>
    </Touchable>
  );
}

interface ColumnsCardProps {
  table: Table;
  /** True if a change would discard edits, so that it must be confirmed. */
  hasEdits: boolean;
  onChange: (roles: readonly ColumnRole[]) => void;
}

type RoleDialogProps = ColumnProps & ColumnsCardProps & { onDismiss: () => void };

/** Asks for the confirmation itself, because iOS cannot present a dialog while another closes. */
function RoleDialog({ table, columnIndex, hasEdits, onChange, onDismiss }: RoleDialogProps) {
  const currentRole = table.roles[columnIndex] ?? 'skip';
  const [selectedRole, setSelectedRole] = useState(currentRole);
  const isConfirming = selectedRole !== currentRole;
  const title = t('addItem.columns.question', { number: columnIndex + 1 });
  const cells = [table.header?.[columnIndex], table.exampleCells[columnIndex]];

  function applyRole(role: ColumnRole): void {
    onDismiss();
    if (role !== currentRole) onChange(assignColumnRole(table.roles, columnIndex, role));
  }

  const confirmAction: ButtonProps = {
    variant: 'danger',
    label: t('addItem.columns.confirm'),
    onPress: () => applyRole(selectedRole),
  };
  return (
    <Dialog title={title} onDismiss={onDismiss} action={isConfirming ? confirmAction : undefined}>
      <Text color="muted" isChinese={currentRole === 'chinese'}>
        {cells.filter(Boolean).join('\n')}
      </Text>
      <Row wrap role="radiogroup" aria-label={title}>
        {COLUMN_ROLES.map((role) => (
          <Chip
            key={role}
            label={t(`addItem.columns.roles.${role}`)}
            selected={role === selectedRole}
            onPress={() => (hasEdits ? setSelectedRole(role) : applyRole(role))}
          />
        ))}
      </Row>
      {isConfirming && <Notice isError message={t('addItem.columns.discardsEdits')} />}
    </Dialog>
  );
}

/** Shows what each column of a table was taken for, and lets the learner change it. */
export function ColumnsCard(props: ColumnsCardProps) {
  const { table } = props;
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Card style={styles.card}>
      <Text preset="small" color="muted">
        {t('addItem.columns.help')}
      </Text>
      <Row wrap>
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
      </Row>
      {!table.roles.includes('chinese') && (
        <Text preset="small" color="danger" role="alert">
          {t('addItem.columns.chineseRequired')}
        </Text>
      )}
      {openIndex !== null && (
        <RoleDialog {...props} columnIndex={openIndex} onDismiss={() => setOpenIndex(null)} />
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.md },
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
