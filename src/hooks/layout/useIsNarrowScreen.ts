import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** True on a small phone, or when enlarged text leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
