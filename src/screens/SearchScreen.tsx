import type { ReactElement } from 'react';

import { TabScreen } from '../components/common/TabScreen';

export function SearchScreen(): ReactElement {
  return <TabScreen title="Search">{null}</TabScreen>;
}
