import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import type { ScanMode } from '../../domain/suggestion';
import { useIsPro } from '../../hooks/useEntitlement';
import type { ScanFailure } from '../../hooks/useScan';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { SCAN_MODES } from './scanModes';
import { SubjectArtwork } from './SubjectArtwork';

interface ScanFailureSheetProps {
  mode: ScanMode;
  failure: ScanFailure;
  onSearch: () => void;
  onClose: () => void;
}

export function ScanFailureSheet({
  mode,
  failure,
  onSearch,
  onClose,
}: ScanFailureSheetProps): ReactElement {
  const isPro = useIsPro();
  const { title, message } = describeFailure(failure, mode);
  const isTimeout = failure === 'timeout';
  return (
    <Sheet
      overline={isPro ? undefined : 'No identification used'}
      title={title}
      onClose={onClose}
      actions={[
        {
          label: 'Search',
          icon: Search,
          variant: isTimeout ? 'primary' : 'secondary',
          onPress: onSearch,
        },
        {
          label: 'Scan again',
          icon: RotateCcw,
          variant: isTimeout ? 'secondary' : 'primary',
          onPress: onClose,
        },
      ]}
    >
      <SubjectArtwork mode={mode} />
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </Sheet>
  );
}

function describeFailure(
  failure: ScanFailure,
  mode: ScanMode,
): { title: string; message: string } {
  switch (failure) {
    case 'noMatch':
      return {
        title: "Couldn't read it",
        message: SCAN_MODES[mode].noMatchAdvice,
      };
    case 'error':
      return {
        title: "Couldn't read it",
        message:
          "The photo didn't go through. Scan again, or search by toy number or name.",
      };
    case 'timeout':
      return {
        title: "Couldn't identify – try search",
        message:
          'The answer took too long. Search works even without a signal.',
      };
    case 'outdatedCatalog':
      return {
        title: 'Your catalog needs an update',
        message:
          "The best match isn't in your catalog yet, and it couldn't be downloaded. Scan again to retry.",
      };
  }
}
