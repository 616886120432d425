import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import { isOnSuperList } from '../../domain/superCheck';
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
  if (!isOnSuperList(release) || result === 'yes') {
    return null;
  }
  return (
    <Notice title="These prices are the Super's" message={MESSAGES[result]} />
  );
}
