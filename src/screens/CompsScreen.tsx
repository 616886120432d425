import type { ReactElement } from 'react';

import { CompsContent } from '../components/prices/CompsContent';
import { ProPricesFrame } from '../components/prices/ProPricesFrame';
import type { StackRouteProps } from '../navigation/routes';

export function CompsScreen({ route }: StackRouteProps<'Comps'>): ReactElement {
  return (
    <ProPricesFrame feature="comps" releaseId={route.params.releaseId}>
      {(summary, header) => <CompsContent summary={summary} header={header} />}
    </ProPricesFrame>
  );
}
