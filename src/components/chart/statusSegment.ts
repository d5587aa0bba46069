import { type Status, statuses, tones } from '../../theme';
import type { ChartSegment } from '../../utils/chartSegments';

export function buildStatusSegment(status: Status, value: number): ChartSegment {
  const { label, tone } = statuses[status];
  return { label, value, color: tones[tone].solid };
}
