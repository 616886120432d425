import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function CompsScreen(): ReactElement {
  return <StackScreen title="Comps">{null}</StackScreen>;
}
