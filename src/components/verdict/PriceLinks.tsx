import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useIsPro } from '../../hooks/useEntitlement';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

interface PriceLinksProps {
  releaseId: string;
  /** The number of sales that the Verdict does not list. */
  hiddenSaleCount: number;
}

/** Opens Comps and History or, on the free tier, the Paywall. */
export function PriceLinks({
  releaseId,
  hiddenSaleCount,
}: PriceLinksProps): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const actionIcon = isPro ? undefined : Lock;
  const suffix = isPro ? '' : ' with Pro';
  const compsDescription =
    hiddenSaleCount > 0
      ? formatCount(hiddenSaleCount, 'more sale')
      : 'Listed by condition';

  return (
    <ListCard>
      <ListRow
        title="All sales"
        description={compsDescription + suffix}
        icon={ReceiptText}
        actionIcon={actionIcon}
        onPress={() =>
          isPro
            ? navigation.navigate('Comps', { releaseId })
            : navigation.navigate('Paywall', { reason: 'comps', releaseId })
        }
      />
      <ListRow
        title="Price history"
        description={`Month by month${suffix}`}
        icon={ChartLine}
        actionIcon={actionIcon}
        onPress={() =>
          isPro
            ? navigation.navigate('History', { releaseId })
            : navigation.navigate('Paywall', { reason: 'history', releaseId })
        }
      />
    </ListCard>
  );
}
