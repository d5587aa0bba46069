import { type ReactNode, useState } from 'react';

import { ButtonField } from './ButtonField';
import type { FieldProps } from './Field';
import { useDevice } from '../../context/DeviceContext';
import {
  formatDate,
  formatPattern,
  formatTime,
  getDay,
  getDealerTimeZone,
  toInstant,
} from '../../utils/dates';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a date',
    pattern: 'YYYY-MM-DD',
    formatValue: formatDate,
    parseValue: (day: string) => toInstant(day, '12:00'),
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Choose a time',
    pattern: 'HH:mm',
    formatValue: formatTime,
    parseValue: (time: string) => toInstant(getDay(), time),
  },
} as const;

export type DateFieldProps = FieldProps & {
  mode: keyof typeof MODES;
  /** `YYYY-MM-DD` or `HH:mm` in the dealer's time zone; empty if unset. */
  value: string;
  onChange(value: string): void;
};

export function DateField({ mode, value, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholder, pattern, formatValue, parseValue } = MODES[mode];
  const date = value ? new Date(parseValue(value)) : null;
  return (
    <>
      <ButtonField
        {...fieldProps}
        icon={icon}
        placeholder={placeholder}
        text={date ? formatValue(date) : ''}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange('')}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={date ?? new Date()}
          timeZone={getDealerTimeZone()}
          onCancel={() => setIsOpen(false)}
          onConfirm={(selection) => {
            setIsOpen(false);
            onChange(formatPattern(selection, pattern));
          }}
        />
      )}
    </>
  );
}
