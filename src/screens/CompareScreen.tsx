import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function CompareScreen(): ReactElement {
  return <StackScreen title="Compare">{null}</StackScreen>;
}
