import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function PaywallScreen(): ReactElement {
  return <StackScreen title="Paywall">{null}</StackScreen>;
}
