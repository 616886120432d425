import type { TextLine } from '@react-native-ml-kit/text-recognition';

import type { RecognizedLine } from '../../domain/recognizedText';
import type { TextRecognizer } from '../types/device';

type MlKitModule = typeof import('@react-native-ml-kit/text-recognition');

export const textRecognizer: TextRecognizer = {
  async recognizeLines(photo): Promise<RecognizedLine[]> {
    // ML Kit sends usage metrics on iOS, so it loads on first use only.
    const mlKit: MlKitModule = require('@react-native-ml-kit/text-recognition');
    const { blocks } = await mlKit.default.recognize(photo.uri);
    return blocks.flatMap(block => block.lines).flatMap(convertLine);
  },
};

/** Returns an empty array for a line without a frame. */
function convertLine({ text, frame }: TextLine): RecognizedLine[] {
  if (frame === undefined) {
    return [];
  }
  const { left: x, top: y, width, height } = frame;
  return [{ text, frame: { x, y, width, height } }];
}
