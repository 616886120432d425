import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function GarageItemScreen(): ReactElement {
  return <StackScreen title="GarageItem">{null}</StackScreen>;
}
