import type { ReactElement } from 'react';

import type { Tell } from '../../domain/superCheck';
import { getTellListing } from '../../domain/superListing';
import type { SuperVersions } from '../../domain/superVersions';
import { IconListItem } from '../common/IconListItem';
import { ExceptionCard } from './ExceptionCard';
import { LabeledCard } from './LabeledCard';
import { TELL_GUIDES } from './tellGuides';

interface RecheckAdviceProps {
  tell: Tell;
  versions: SuperVersions | null;
}

/** One way to settle `tell` after an unsure answer. */
export function RecheckAdvice({
  tell,
  versions,
}: RecheckAdviceProps): ReactElement {
  const listing = getTellListing(tell, versions);
  if (listing?.isException) {
    return <ExceptionCard tell={tell} listing={listing} />;
  }
  return (
    <LabeledCard isHighlighted label={`To settle the ${tell}`}>
      <IconListItem {...TELL_GUIDES[tell].recheckTip} />
    </LabeledCard>
  );
}
