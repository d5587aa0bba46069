/** Fields bound to the enclosing Form. Name a field as the API does, so that its errors reach it. */
import { useField, useFormikContext } from 'formik';
import { type ReactNode, useContext, useEffect } from 'react';

import { useChainedInput } from './FocusChain';
import { MountedFieldsContext } from './MountedFieldsContext';
import type { SelectOption } from '../../types/list';
import { DateField, type DateFieldProps } from '../fields/DateField';
import { NumberField } from '../fields/NumberField';
import { PickerField, type PickerFieldProps } from '../fields/PickerField';
import { SelectField, type SelectFieldProps } from '../fields/SelectField';
import { TextField, type TextFieldProps } from '../fields/TextField';

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

type Binding<Value> = { value: Value; onChange(value: Value): void; error: string | undefined };

/** Errors appear after the first submit attempt, so that unfinished input is not flagged. */
export function useFieldBinding<Value>(name: string): Binding<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  const mountedFields = useContext(MountedFieldsContext);

  useEffect(() => {
    mountedFields.add(name);
    return () => void mountedFields.delete(name);
  }, [mountedFields, name]);

  return {
    value,
    onChange: (nextValue) => void setValue(nextValue),
    error: submitCount > 0 ? error : undefined,
  };
}

export function FormTextField({
  name,
  isNumeric,
  ...props
}: Bound<TextFieldProps> & { isNumeric?: boolean }): ReactNode {
  const { value, onChange, error } = useFieldBinding<string>(name);
  const chainProps = useChainedInput(props.multiline);
  const Input = isNumeric ? NumberField : TextField;
  return <Input value={value} onChangeText={onChange} error={error} {...chainProps} {...props} />;
}

export function FormDateField({ name, ...props }: Bound<DateFieldProps>): ReactNode {
  return <DateField {...useFieldBinding<string>(name)} {...props} />;
}

export function FormPickerField({ name, ...props }: Bound<PickerFieldProps>): ReactNode {
  return <PickerField {...useFieldBinding<string>(name)} {...props} />;
}

export function FormSelectField({ name, ...props }: Bound<SelectFieldProps>): ReactNode {
  return <SelectField {...useFieldBinding<SelectOption | null>(name)} {...props} />;
}
