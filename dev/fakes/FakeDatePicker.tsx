import { type ReactNode, useState } from 'react';

import { Button } from '../../src/components/controls/Button';
import { Sheet } from '../../src/components/overlay/Sheet';
import { colors, fonts, radius, spacing } from '../../src/theme';
import type { DatePickerProps } from '../../src/types/device';
import { formatPattern, getDay, toInstant } from '../../src/utils/dates';

export function FakeDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const [selection, setSelection] = useState({
    date: getDay(value),
    time: formatPattern(value, 'HH:mm'),
  });
  const confirmSelection = (): void =>
    onConfirm(new Date(toInstant(selection.date, selection.time)));
  return (
    <Sheet
      isVisible
      title={`Choose a ${mode}`}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!selection[mode]} onPress={confirmSelection} />}
    >
      <input
        type={mode}
        aria-label={`Selected ${mode}`}
        value={selection[mode]}
        onChange={({ target }) => setSelection({ ...selection, [mode]: target.value })}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radius.control,
          font: `18px ${fonts.regular}`,
        }}
      />
    </Sheet>
  );
}
