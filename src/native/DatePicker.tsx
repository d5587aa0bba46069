import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/controls/Button';
import { Sheet } from '../components/overlay/Sheet';
import { colors } from '../theme';
import type { DatePickerProps } from '../types/device';

/** Opens the dialog once. The component API reopens it on every render, resetting the selection. */
function AndroidDatePicker({ mode, value, timeZone, onConfirm, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker({ mode, value, timeZone, onConfirm, onCancel }: DatePickerProps): ReactNode {
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      isVisible
      title={`Choose a ${mode}`}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selection)} />}
    >
      <DateTimePicker
        testID="date-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant="light"
        accentColor={colors.primary}
        value={selection}
        timeZoneName={timeZone}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
