import type { ReactElement } from 'react';

import { HistoryContent } from '../components/history/HistoryContent';
import { ProPricesFrame } from '../components/prices/ProPricesFrame';
import type { StackRouteProps } from '../navigation/routes';

export function HistoryScreen({
  navigation,
  route,
}: StackRouteProps<'History'>): ReactElement {
  const { releaseId } = route.params;
  return (
    <ProPricesFrame feature="history" releaseId={releaseId}>
      {(summary, header) => (
        <HistoryContent
          summary={summary}
          header={header}
          onOpenComps={() => navigation.navigate('Comps', { releaseId })}
        />
      )}
    </ProPricesFrame>
  );
}
