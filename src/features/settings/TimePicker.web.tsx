import { useState } from 'react';

import { useColors } from '../../ui/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../ui/theme/tokens';
import type { TimePickerProps } from './TimePicker.types';

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const colors = useColors();
  // `value` changes only after it is saved, which would reset the field between two digits.
  const [editedValue, setEditedValue] = useState<string | null>(null);

  function handleChange(newValue: string): void {
    setEditedValue(newValue);
    if (newValue !== '') onChange(newValue);
  }

  return (
    <input
      type="time"
      aria-label={label}
      value={editedValue ?? value}
      onChange={(event) => handleChange(event.target.value)}
      onBlur={() => setEditedValue(null)}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.muted}`,
        borderRadius: RADII.md,
        background: colors.card,
        color: colors.text,
        colorScheme: 'light dark',
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
