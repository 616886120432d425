import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_SIZE = { width: 360, height: 700 };

/** Tells whether the screen is a small phone's, which needs a denser layout. */
export function useIsCompact(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
