import type { ReactElement } from 'react';

import { StackScreen } from '../components/common/StackScreen';

export function VerdictScreen(): ReactElement {
  return <StackScreen title="Verdict">{null}</StackScreen>;
}
