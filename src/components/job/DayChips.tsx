import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, formatPattern, getDay, getRelativeDayName } from '../../utils/dates';
import { Chip } from '../controls/Chip';
import { useFieldBinding } from '../form/FormFields';
import { Row } from '../layout/Stack';

const DAY_COUNT = 6;

/** Sets the form's `day` to today or one of the following days with one tap. */
export function DayChips(): ReactNode {
  const { value, onChange } = useFieldBinding<string>('day');
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(getDay(), index));
  return (
    <Row isWrapping role="radiogroup" aria-label="Day" style={styles.row}>
      {days.map((day) => (
        <Chip
          key={day}
          label={getRelativeDayName(day) ?? formatPattern(day, 'ddd D')}
          isSelected={day === value}
          onPress={() => onChange(day)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
});
