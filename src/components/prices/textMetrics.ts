import { PixelRatio } from 'react-native';

import { MAX_FONT_SCALE } from '../common/AppText';

/** The width of every JetBrains Mono glyph, as a fraction of the font size. */
export const GLYPH_WIDTH_RATIO = 0.6;

/** Returns the system text scale that `AppText` applies. */
export function getFontScale(): number {
  return Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
}
