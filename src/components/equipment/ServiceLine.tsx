import type { ReactNode } from 'react';

import { colors } from '../../theme';
import type { EquipmentListItem } from '../../types/api';
import {
  formatDate,
  formatTime,
  formatWeekday,
  getDaysFromToday,
  getRelativeDayName,
} from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { IconText } from '../display/IconText';

const DUE_SOON_DAY_COUNT = 14;

type Schedule = Pick<EquipmentListItem, 'status' | 'nextVisit' | 'nextServiceDate'>;

function describeSchedule({ status, nextVisit, nextServiceDate }: Schedule): {
  text: string;
  color?: string;
} {
  if (status === 'decommissioned') return { text: 'No longer serviced' };
  if (nextVisit) {
    const { scheduledAt, engineerName } = nextVisit;
    const day = getRelativeDayName(scheduledAt)?.toLowerCase() ?? formatWeekday(scheduledAt);
    if (getDaysFromToday(scheduledAt) < 0)
      return { text: `Visit was due ${day}`, color: colors.warning };
    const subject = engineerName ? `${engineerName} visits` : 'Visit planned';
    return { text: `${subject} ${day}, ${formatTime(scheduledAt)}`, color: colors.primary };
  }
  if (!nextServiceDate) return { text: 'No service scheduled' };
  const dayCount = getDaysFromToday(nextServiceDate);
  if (dayCount < 0)
    return { text: `Service overdue by ${formatCount(-dayCount, 'day')}`, color: colors.danger };
  if (dayCount === 0) return { text: 'Service due today', color: colors.warning };
  if (dayCount === 1) return { text: 'Service due tomorrow', color: colors.warning };
  if (dayCount <= DUE_SOON_DAY_COUNT)
    return { text: `Service due in ${formatCount(dayCount, 'day')}`, color: colors.warning };
  return { text: `Next service ${formatDate(nextServiceDate)}` };
}

/** The next visit if one is booked, and otherwise the next service date. */
export function ServiceLine({ equipment }: { equipment: Schedule }): ReactNode {
  const { text, color } = describeSchedule(equipment);
  return (
    <IconText icon="calendar-outline" variant="caption" color={color}>
      {text}
    </IconText>
  );
}
