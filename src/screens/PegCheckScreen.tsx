import type { ReactElement } from 'react';

import { TabScreen } from '../components/common/TabScreen';

export function PegCheckScreen(): ReactElement {
  return <TabScreen title="Peg Check">{null}</TabScreen>;
}
