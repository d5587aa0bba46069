import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme';

/** Returns the factor by which a fixed size must grow to hold enlarged text. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
}
