import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../components/controls/Button';
import { Sheet } from '../components/overlay/Sheet';
import type { DatePickerProps } from '../types/device';

export function DatePicker({
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactNode {
  const [selection, setSelection] = useState(value);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={selection}
        timeZoneName={timeZone}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={mode === 'date' ? 'Choose a date' : 'Choose a time'}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selection)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        value={selection}
        timeZoneName={timeZone}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </Sheet>
  );
}
