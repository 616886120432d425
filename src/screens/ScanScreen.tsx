import type { ReactElement } from 'react';

import { TabScreen } from '../components/common/TabScreen';

export function ScanScreen(): ReactElement {
  return <TabScreen title="Scan">{null}</TabScreen>;
}
