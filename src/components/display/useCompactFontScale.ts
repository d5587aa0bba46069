import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme';

const MIN_SCALABLE_WIDTH = 380;

/** Returns the `maxFontSizeMultiplier` for text that already fills its row on a small phone. */
export function useCompactFontScale(): number {
  return useWindowDimensions().width < MIN_SCALABLE_WIDTH ? 1 : MAX_COMPACT_FONT_SCALE;
}
