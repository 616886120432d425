import { useState, type ReactElement } from 'react';

import { SALES_WINDOW_DAYS, type PriceSummary } from '../../domain/prices';
import { CONDITIONS, type Condition } from '../../domain/sale';
import { SegmentedControl } from '../common/SegmentedControl';
import { CONDITION_LABELS } from './conditions';
import { TRIM_NOTE } from './priceTexts';
import { RangeCards } from './RangeCards';
import { SaleList } from './SaleList';

const SCOPE_NOTE = `Completed sales from the last ${SALES_WINDOW_DAYS} days. No lots, customs or asking prices.`;

interface CompsContentProps {
  summary: PriceSummary;
  header: ReactElement;
}

/** Every sale of the selected condition, below that condition's range. */
export function CompsContent({
  summary,
  header,
}: CompsContentProps): ReactElement {
  const [condition, setCondition] = useState<Condition>(
    summary.carded.comps.length > 0 ? 'carded' : 'loose',
  );
  const prices = summary[condition];
  const hasTrimmedSales = prices.comps.some(comp => comp.isTrimmed);
  const options = CONDITIONS.map(value => ({
    value,
    label: `${CONDITION_LABELS[value]} (${summary[value].comps.length})`,
  }));

  return (
    <SaleList
      group={prices}
      emptyText={`We have no ${condition} sale of this release.`}
      footnote={hasTrimmedSales ? `${SCOPE_NOTE} ${TRIM_NOTE}` : SCOPE_NOTE}
      isDetailed
    >
      {header}
      <SegmentedControl
        label="Condition"
        options={options}
        value={condition}
        onChange={setCondition}
      />
      {prices.comps.length > 0 && <RangeCards groups={[prices]} />}
    </SaleList>
  );
}
