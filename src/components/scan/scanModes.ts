import {
  mapViewRectToImage,
  type Rect,
  type Size,
} from '../../domain/geometry';
import type { Condition } from '../../domain/sale';
import type { ScanMode } from '../../domain/suggestion';
import type { CaptureOptions } from '../../services/types/camera';

/** Keeps a toy number legible in an upload that suits a store's weak signal. */
const MAX_PHOTO_DIMENSION = 2000;

interface ScanModeSettings {
  condition: Condition;
  guideAspectRatio: number;
  instruction: string;
  hint: string;
  noMatchAdvice: string;
}

export const SCAN_MODES: Record<ScanMode, ScanModeSettings> = {
  card: {
    condition: 'carded',
    guideAspectRatio: 0.75,
    instruction: 'Show the back of the card.',
    hint: 'The toy number is near the top edge.',
    noMatchAdvice:
      'Fill the frame with the back of the card, and keep glare off the toy number near the top.',
  },
  base: {
    condition: 'loose',
    guideAspectRatio: 1.9,
    instruction: 'Fill the frame with the base.',
    hint: 'Light it from the side. Tap to focus.',
    noMatchAdvice:
      'Hold the base level and light it from the side, so the lettering casts a shadow.',
  },
};

/** Crops a base to `guide`, because its small lettering needs every pixel. */
export function buildCaptureOptions(
  mode: ScanMode,
  guide: Rect | null,
  viewSize: Size | null,
): CaptureOptions {
  return {
    maxDimension: MAX_PHOTO_DIMENSION,
    selectCrop:
      mode === 'base' && guide && viewSize
        ? imageSize => mapViewRectToImage(guide, viewSize, imageSize)
        : undefined,
  };
}
