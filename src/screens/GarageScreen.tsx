import type { ReactElement } from 'react';

import { TabScreen } from '../components/common/TabScreen';

export function GarageScreen(): ReactElement {
  return <TabScreen title="Garage">{null}</TabScreen>;
}
