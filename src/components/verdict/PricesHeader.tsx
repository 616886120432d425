import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Release } from '../../domain/catalog';
import { countComps, SALES_WINDOW_DAYS } from '../../domain/prices';
import { isOnSuperList } from '../../domain/superCheck';
import { usePrices } from '../../hooks/usePrices';
import { useSuperStatus } from '../../hooks/useSuperCheck';
import { AppText } from '../common/AppText';
import { SectionHeader } from '../common/SectionHeader';

const SUPER_CAVEATS = {
  cantTell: {
    text: "For a Super. Yours isn't confirmed yet.",
    color: 'textSecondary',
  },
  no: {
    text: "For a Super. The car you checked isn't one.",
    color: 'negative',
  },
  yes: null,
} as const;

/** Qualifies the prices of a release on the Super list until a check confirms it. */
export function PricesHeader({ release }: { release: Release }): ReactElement {
  const { result } = useSuperStatus(release);
  const { status, summary } = usePrices(release.id);
  const expectsPrices = summary
    ? countComps(summary) > 0
    : status === 'loading';
  const caveat =
    isOnSuperList(release) && expectsPrices ? SUPER_CAVEATS[result] : null;
  return (
    <View>
      <SectionHeader
        title="Sold prices"
        detail={`Last ${SALES_WINDOW_DAYS} days`}
      />
      {caveat && (
        <AppText variant="caption" color={caveat.color}>
          {caveat.text}
        </AppText>
      )}
    </View>
  );
}
