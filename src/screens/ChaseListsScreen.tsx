import type { ReactElement } from 'react';

import { TabScreen } from '../components/common/TabScreen';

export function ChaseListsScreen(): ReactElement {
  return <TabScreen title="Chase Lists">{null}</TabScreen>;
}
