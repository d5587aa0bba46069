import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps, InputFrame } from './Field';
import { colors, fonts, sizes } from '../../theme';

export type PickerFieldProps = FieldProps & {
  options: { value: string; label: string }[];
  value: string;
  onChange(value: string): void;
};

/** Chooses one of a few values with the platform's picker. */
export function PickerField({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <InputFrame isInvalid={!!fieldProps.error}>
        <Picker
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={(selection) => onChange(selection)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    flex: 1,
    minHeight: sizes.touchTarget,
    borderWidth: 0,
    backgroundColor: colors.transparent,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  wheel: { height: 120, fontSize: 17, color: colors.textPrimary },
});
