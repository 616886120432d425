import { SAMPLE_NAMES } from './samples';

/** "auto" shows the sample that suits the viewfinder's subject. */
export const SOURCE_NAMES = ['auto', ...SAMPLE_NAMES, 'webcam'] as const;

export type SourceName = (typeof SOURCE_NAMES)[number];

export type CameraSource = SourceName | { fileUrl: string };

export interface CameraSourceStore {
  getSource(): CameraSource;
  setSource(source: CameraSource): void;
  subscribe(listener: () => void): () => void;
}

export function parseSourceName(value: string | null): SourceName {
  return SOURCE_NAMES.find(name => name === value) ?? 'auto';
}

export function createCameraSourceStore(
  initialSource: CameraSource,
): CameraSourceStore {
  let currentSource = initialSource;
  const events = new EventTarget();
  return {
    getSource: () => currentSource,
    setSource(source) {
      currentSource = source;
      events.dispatchEvent(new Event('change'));
    },
    subscribe(listener) {
      events.addEventListener('change', listener);
      return () => events.removeEventListener('change', listener);
    },
  };
}
