import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Field, type FieldProps, InputFrame } from './Field';
import { colors, type IconName, sizes, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

type Props = FieldProps & {
  text: string;
  placeholder: string;
  icon: IconName;
  onPress(): void;
  onClear(): void;
};

/** A field whose value is chosen in a sheet or picker. An optional one can be cleared. */
export function ButtonField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...fieldProps
}: Props): ReactNode {
  const isClearable = fieldProps.isOptional && text !== '';
  const handlePress = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Field {...fieldProps}>
      <InputFrame isInvalid={!!fieldProps.error}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text || placeholder}`}
          onPress={handlePress}
          style={styles.button}
        >
          <AppText color={text ? colors.textPrimary : colors.textSecondary} style={styles.text}>
            {text || placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} />}
        </Touchable>
        {isClearable && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={`Clear ${fieldProps.label}`}
              color={colors.textSecondary}
              onPress={onClear}
            />
          </View>
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  clearButton: { marginRight: -spacing.md },
});
