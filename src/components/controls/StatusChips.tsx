import type { ReactNode } from 'react';

import { Chip } from './Chip';
import { type Status, statuses } from '../../theme';
import { getStatusCount, type StatusCount, sumCounts } from '../../utils/counts';

type Props<Option extends Status> = {
  options: Option[];
  /** Undefined until the counts are loaded. */
  counts: StatusCount[] | undefined;
  /** Undefined selects "All". */
  value: Option | undefined;
  onChange(value: NoInfer<Option> | undefined): void;
};

/** The chips of a ChipRow that filter a list by status. */
export function StatusChips<Option extends Status>({
  options,
  counts,
  value,
  onChange,
}: Props<Option>): ReactNode {
  return (
    <>
      <Chip
        label="All"
        count={counts && sumCounts(counts)}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {options.map((option) => (
        <Chip
          key={option}
          label={statuses[option].label}
          count={counts && getStatusCount(counts, option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </>
  );
}
