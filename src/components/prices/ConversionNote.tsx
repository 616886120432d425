import type { ReactElement } from 'react';

import { describeConversions } from '../../domain/conversionNotes';
import type { CompGroup } from '../../domain/prices';
import { useCurrencySettings } from '../../hooks/useCurrency';
import { AppText } from '../common/AppText';

/** States which sales of `groups` were converted or omitted, if any. */
export function ConversionNote({
  groups,
}: {
  groups: CompGroup[];
}): ReactElement | null {
  const settings = useCurrencySettings();
  const sentences = settings ? describeConversions(groups, settings) : [];
  if (sentences.length === 0) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary">
      {sentences.join('\n')}
    </AppText>
  );
}
