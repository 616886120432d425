import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function SuperCheckScreen(): ReactElement {
  return <StackScreen title="SuperCheck">{null}</StackScreen>;
}
