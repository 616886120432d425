import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { STORE } from '../../constants/store';
import { formatDate } from '../../domain/dates';
import { FREE_IDENTIFICATION_LIMIT } from '../../domain/quota';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useStoreRequest } from '../../hooks/usePurchase';
import { useRemainingFreeCount } from '../../hooks/useQuota';
import { openHttpsUrl } from '../../services/links';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { PLAN_TEXTS } from '../paywall/paywallTexts';
import { StoreRequestNotice } from '../paywall/StoreRequestNotice';
import { UpgradeCard } from '../paywall/UpgradeCard';

export function PlanSection(): ReactElement {
  const entitlement = useEntitlement();
  const storeRequest = useStoreRequest();
  const remainingCount = useRemainingFreeCount();
  const navigation = useNavigation();

  function openPaywall(): void {
    // A purchase would contradict the result of an earlier restore.
    storeRequest.reset();
    navigation.navigate('Paywall', { reason: 'upgrade' });
  }

  return (
    <>
      <SectionHeader title="Plan" />
      {entitlement.tier === 'free' && (
        <UpgradeCard
          icon={Sparkles}
          title="See plans"
          description="Every car and every sale"
          onPress={openPaywall}
        />
      )}
      <ListCard>
        {entitlement.tier === 'pro' ? (
          <ListRow
            icon={BadgeCheck}
            iconColor="positive"
            title="Castmark Pro"
            description={
              entitlement.expiresAt === null
                ? undefined
                : `Paid through ${formatDate(entitlement.expiresAt)}`
            }
            value={PLAN_TEXTS[entitlement.plan].name}
          />
        ) : (
          <ListRow
            icon={ScanLine}
            title="Free plan"
            description={
              remainingCount === undefined
                ? undefined
                : `${remainingCount} of ${FREE_IDENTIFICATION_LIMIT} identifications left`
            }
          />
        )}
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          description={`In your ${STORE.name} account`}
          actionIcon={ArrowUpRight}
          onPress={() => openHttpsUrl(STORE.subscriptionsUrl)}
        />
        {storeRequest.isPending ? (
          <ListRow icon={RotateCcw} title="Restoring purchases…" />
        ) : (
          <ListRow
            icon={RotateCcw}
            title="Restore purchases"
            onPress={() => storeRequest.mutate('restore')}
          />
        )}
      </ListCard>
      <StoreRequestNotice storeRequest={storeRequest} />
      {storeRequest.data?.status === 'purchased' && (
        <Notice tone="success" title="Castmark Pro restored" />
      )}
    </>
  );
}
