import { spacing, typography } from '../../constants/theme';
import { cardStyles } from '../common/Card';
import { GLYPH_WIDTH_RATIO } from './textMetrics';

export const RANGE_CARD_GAP = spacing.sm;

const MIN_FONT_SIZE = 17;

const CARD_INSET = cardStyles.card.padding + cardStyles.card.borderWidth;

interface RangeConstraints {
  rowWidth: number;
  cardCount: number;
  /** The length of the longest range's text. */
  characterCount: number;
  fontScale: number;
}

interface RangeLayout {
  isStacked: boolean;
  fontSize: number;
}

/**
 * Fits each range on one line: in cards side by side if the font size stays at
 * least `MIN_FONT_SIZE`, otherwise in stacked cards. A range that is still too
 * wide wraps after its dash.
 */
export function computeRangeLayout({
  rowWidth,
  cardCount,
  characterCount,
  fontScale,
}: RangeConstraints): RangeLayout {
  const { fontSize: maxFontSize, letterSpacing } = typography.price;

  function fitFontSize(cardWidth: number): number {
    const characterWidth = (cardWidth - 2 * CARD_INSET) / characterCount;
    const glyphWidth = characterWidth - letterSpacing;
    return Math.floor(glyphWidth / GLYPH_WIDTH_RATIO / fontScale);
  }

  const columnWidth = (rowWidth - RANGE_CARD_GAP * (cardCount - 1)) / cardCount;
  const isStacked = fitFontSize(columnWidth) < MIN_FONT_SIZE;
  const fontSize = fitFontSize(isStacked ? rowWidth : columnWidth);
  return {
    isStacked,
    fontSize: Math.min(Math.max(fontSize, MIN_FONT_SIZE), maxFontSize),
  };
}
