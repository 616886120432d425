import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';

import type { RecognizedLine } from '../../../src/domain/recognizedText';
import type { TextRecognizer } from '../../../src/services/types/device';
import type { Scenario } from '../../standIns/scenario';

/** Reads text with Tesseract in place of ML Kit. The worker starts on first use. */
export function createTesseractRecognizer(scenario: Scenario): TextRecognizer {
  let pendingWorker: Promise<Worker> | undefined;
  return {
    async recognizeLines(photo) {
      if (scenario.getState().recognizer === 'error') {
        throw new Error('Simulated text recognizer failure');
      }
      pendingWorker ??= startWorker();
      const worker = await pendingWorker;
      const { data } = await worker.recognize(photo.uri, {}, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(block => block.paragraphs)
        .flatMap(paragraph => paragraph.lines)
        .map(convertLine);
    },
  };
}

async function startWorker(): Promise<Worker> {
  // Each of these paths defaults to a CDN.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: workerUrl,
    corePath: coreUrl,
    langPath: languageDataUrl.slice(0, languageDataUrl.lastIndexOf('/')),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    user_defined_dpi: '300',
  });
  return worker;
}

function convertLine({ text, bbox: { x0, y0, x1, y1 } }: Line): RecognizedLine {
  return {
    text: text.trim(),
    frame: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
  };
}
