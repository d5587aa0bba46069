import { type ReactNode, useState } from 'react';

import { Chip } from './Chip';
import type { OptionSource, SelectOption } from '../../types/list';
import { SelectSheet } from '../overlay/SelectSheet';

type Props = {
  title: string;
  noneLabel: string;
  source: OptionSource;
  value: SelectOption | null;
  onChange(option: SelectOption | null): void;
};

/** A chip that filters a list by one row chosen in a searchable sheet. */
export function FilterChip({ title, noneLabel, source, value, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasMenu
        label={value?.label ?? noneLabel}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title={title}
        source={source}
        noneLabel={noneLabel}
        selectedId={value?.id}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
