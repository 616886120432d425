import type { ReactElement } from 'react';

import { countComps, selectRecentComps } from '../../domain/prices';
import { usePrices } from '../../hooks/usePrices';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { TRIM_NOTE } from '../prices/priceTexts';
import { SaleRow } from '../prices/SaleRow';
import { PriceLinks } from './PriceLinks';

/** The latest sales of each condition, and the links to all of them. */
export function RecentSales({
  releaseId,
}: {
  releaseId: string;
}): ReactElement | null {
  const { summary } = usePrices(releaseId);
  if (!summary || countComps(summary) === 0) {
    return null;
  }
  const recentComps = selectRecentComps(summary);
  return (
    <>
      <ListCard>
        {recentComps.map(comp => (
          <SaleRow
            key={comp.id}
            comp={comp}
            groupCurrency={summary[comp.condition].currency}
          />
        ))}
      </ListCard>
      {recentComps.some(comp => comp.isTrimmed) && (
        <AppText variant="caption" color="textSecondary">
          {TRIM_NOTE}
        </AppText>
      )}
      <PriceLinks
        releaseId={releaseId}
        hiddenSaleCount={countComps(summary) - recentComps.length}
      />
    </>
  );
}
