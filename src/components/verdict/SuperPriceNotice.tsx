import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import { countComps } from '../../domain/prices';
import { isOnSuperList } from '../../domain/superCheck';
import { usePrices } from '../../hooks/usePrices';
import { useSuperStatus } from '../../hooks/useSuperCheck';
import { Notice } from '../common/Notice';

const MESSAGES = {
  cantTell: "Your car isn't confirmed as one yet.",
  no: "The car you checked isn't one.",
};

/** Qualifies the prices of a release on the Super list until a check confirms it. */
export function SuperPriceNotice({
  release,
}: {
  release: Release;
}): ReactElement | null {
  const { result } = useSuperStatus(release);
  const { status, summary } = usePrices(release.id);
  const expectsPrices = summary
    ? countComps(summary) > 0
    : status === 'loading';
  if (!isOnSuperList(release) || result === 'yes' || !expectsPrices) {
    return null;
  }
  return (
    <Notice title="These prices are the Super's" message={MESSAGES[result]} />
  );
}
