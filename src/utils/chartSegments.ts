import { sumBy } from './counts';

export type ChartSegment = { label: string; value: number; color: string };

/** `start` and `length` are fractions of the whole chart. */
type PositionedSegment = ChartSegment & { start: number; length: number };

// Keeps a segment visible however small its share of the total is.
const MIN_SHARE = 0.025;

/** Positions the non-zero segments end to end. */
export function positionSegments(segments: ChartSegment[]): PositionedSegment[] {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const minWeight = sumBy(visibleSegments, ({ value }) => value) * MIN_SHARE;
  const getWeight = ({ value }: ChartSegment): number => Math.max(value, minWeight);
  const totalWeight = sumBy(visibleSegments, getWeight);
  return visibleSegments.map((segment, index) => ({
    ...segment,
    start: sumBy(visibleSegments.slice(0, index), getWeight) / totalWeight,
    length: getWeight(segment) / totalWeight,
  }));
}
