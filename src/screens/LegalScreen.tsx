import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function LegalScreen(): ReactElement {
  return <StackScreen title="Legal">{null}</StackScreen>;
}
