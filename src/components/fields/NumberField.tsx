import { type ReactNode, useState } from 'react';

import { TextField, type TextFieldProps } from './TextField';
import { isNumber, parseDecimalInput } from '../../utils/numbers';

/** Keeps the text as typed, and shows the number that it was parsed as after the field blurs. */
export function NumberField({
  value = '',
  onChangeText,
  onBlur,
  ...fieldProps
}: TextFieldProps): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  const parsedValue = parseDecimalInput(value);
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      maxLength={16}
      value={!isTyping && isNumber(parsedValue) ? String(parsedValue) : value}
      onChangeText={(text) => {
        setIsTyping(true);
        onChangeText?.(text);
      }}
      onBlur={() => {
        setIsTyping(false);
        onBlur?.();
      }}
      {...fieldProps}
    />
  );
}
