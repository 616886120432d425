import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function HistoryScreen(): ReactElement {
  return <StackScreen title="History">{null}</StackScreen>;
}
