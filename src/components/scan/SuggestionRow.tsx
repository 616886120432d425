import type { ReactElement } from 'react';

import type { MatchReason, SuggestedRelease } from '../../domain/suggestion';
import { useIsPro } from '../../hooks/useEntitlement';
import type { BadgeProps } from '../common/Badge';
import { useReleaseBadges } from '../release/releaseBadges';
import { ReleaseRow } from '../release/ReleaseRow';

/** The reasons that distinguish a release from the rest of its casting. */
const MATCH_LABELS: Partial<Record<MatchReason, string>> = {
  toyNumber: 'Number matches',
  collectorNumber: 'Card matches',
  baseCode: 'Code matches',
};

interface SuggestionRowProps {
  suggestion: SuggestedRelease;
  isBest: boolean;
  onPress: () => void;
}

export function SuggestionRow({
  suggestion: { release, matchReason, isFreeToReopen },
  isBest,
  onPress,
}: SuggestionRowProps): ReactElement {
  const isPro = useIsPro();
  const badges: BadgeProps[] = [...useReleaseBadges(release)];
  const matchLabel = MATCH_LABELS[matchReason];
  if (matchLabel) {
    // A second badge must be short, but only a toy number justifies "Match".
    const isShort = badges.length > 0 && matchReason === 'toyNumber';
    badges.push({ label: isShort ? 'Match' : matchLabel, color: 'positive' });
  }
  if (isFreeToReopen && !isPro) {
    badges.push({ label: 'Free to reopen', color: 'accent' });
  }

  return (
    <ReleaseRow
      release={release}
      badges={badges}
      isHighlighted={isBest}
      onPress={onPress}
    />
  );
}
