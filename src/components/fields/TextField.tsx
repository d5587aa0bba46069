import { type ReactNode, useState } from 'react';

import { BareInput, type BareInputProps } from './BareInput';
import { Field, type FieldProps, InputFrame } from './Field';
import { colors, type IconName } from '../../theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

export type TextFieldProps = FieldProps &
  Omit<BareInputProps, 'onFocus' | 'onBlur'> & {
    icon?: IconName;
    suffix?: string;
    /** Marks the input as invalid where the caller shows the message elsewhere. */
    isInvalid?: boolean;
    hasWarning?: boolean;
    onFocus?(): void;
    onBlur?(): void;
  };

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  icon,
  suffix,
  isInvalid,
  hasWarning,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <InputFrame isFocused={isFocused} isInvalid={isInvalid || !!error} hasWarning={hasWarning}>
        {icon && <Icon name={icon} />}
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {!!suffix && (
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {suffix}
          </AppText>
        )}
      </InputFrame>
    </Field>
  );
}
