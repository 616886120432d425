import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import {
  shouldTurnCardOver,
  type ScanMode,
  type SuggestedRelease,
} from '../../domain/suggestion';
import { useIsPro } from '../../hooks/useEntitlement';
import { useRemainingFreeCount } from '../../hooks/useQuota';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { SuggestionRow } from './SuggestionRow';
import { describeFreeTierCost, describeMatch } from './suggestionTexts';

interface SuggestionSheetProps {
  mode: ScanMode;
  best: SuggestedRelease;
  others: SuggestedRelease[];
  onChoose: (releaseId: string) => void;
  onSearchCasting: (release: Release) => void;
  onClose: () => void;
}

export function SuggestionSheet({
  mode,
  best,
  others,
  onChoose,
  onSearchCasting,
  onClose,
}: SuggestionSheetProps): ReactElement {
  const isPro = useIsPro();
  const remainingCount = useRemainingFreeCount();
  const suggestions = [best, ...others];
  const reasons = suggestions.map(suggestion => suggestion.matchReason);

  return (
    <Sheet
      overline={describeMatch(best)}
      title="Is this your car?"
      onClose={onClose}
      actions={[
        {
          label: 'Scan again',
          icon: RotateCcw,
          variant: 'secondary',
          onPress: onClose,
        },
      ]}
    >
      {remainingCount !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {isPro
            ? 'Identifications are unlimited with Pro.'
            : describeFreeTierCost(suggestions, remainingCount)}
        </AppText>
      )}
      {shouldTurnCardOver(mode, reasons) && (
        <Notice
          icon={RefreshCw}
          title="Turn the card over to be sure"
          message="Several releases fit this front. The toy number on the back names one."
        />
      )}
      {mode === 'base' && others.length > 0 && (
        <Notice
          title="Match the color and wheels"
          message="Several releases share this base."
        />
      )}
      {suggestions.map(suggestion => (
        <SuggestionRow
          key={suggestion.release.id}
          suggestion={suggestion}
          isBest={suggestion === best}
          onPress={() => onChoose(suggestion.release.id)}
        />
      ))}
      <Button
        variant="link"
        label={`Not here? Search all releases of ${best.release.castingName}`}
        onPress={() => onSearchCasting(best.release)}
      />
    </Sheet>
  );
}
