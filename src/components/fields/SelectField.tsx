import { type ReactNode, useState } from 'react';

import { ButtonField } from './ButtonField';
import type { FieldProps } from './Field';
import type { OptionSource, SelectOption } from '../../types/list';
import { SelectSheet } from '../overlay/SelectSheet';

export type SelectFieldProps = FieldProps & {
  source: OptionSource;
  placeholder: string;
  value: SelectOption | null;
  onChange(option: SelectOption | null): void;
};

/** Chooses one of many rows in a searchable sheet. */
export function SelectField({
  source,
  placeholder,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ButtonField
        hint={value?.description}
        {...fieldProps}
        icon="chevron-down"
        placeholder={placeholder}
        text={value?.label ?? ''}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={fieldProps.label}
        source={source}
        selectedId={value?.id}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
