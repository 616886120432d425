import { useState, type ReactElement } from 'react';

import { AppText } from '../components/common/AppText';
import { ScrollContent } from '../components/common/ScrollContent';
import { StackScreen } from '../components/common/StackScreen';
import { PaywallHeader } from '../components/paywall/PaywallHeader';
import { PlanList } from '../components/paywall/PlanList';
import { ProBenefits } from '../components/paywall/ProBenefits';
import { PurchaseFooter } from '../components/paywall/PurchaseFooter';
import { colors } from '../constants/theme';
import type { Plan } from '../domain/entitlement';
import { usePaywallContinuation } from '../hooks/usePaywallContinuation';
import { useProducts, useStoreRequest } from '../hooks/usePurchase';
import type { StackRouteProps } from '../navigation/routes';

export function PaywallScreen(props: StackRouteProps<'Paywall'>): ReactElement {
  const { data: products = [] } = useProducts();
  const storeRequest = useStoreRequest();
  const [selectedPlan, setSelectedPlan] = useState<Plan>();
  const product =
    products.find(({ plan }) => plan === selectedPlan) ?? products[0];
  usePaywallContinuation(
    props,
    storeRequest.variables === 'restore'
      ? 'Castmark Pro restored'
      : 'Welcome to Castmark Pro',
  );

  return (
    <StackScreen
      title="Castmark Pro"
      dismissButton="close"
      glowColor={colors.accentGlow}
    >
      <ScrollContent>
        <PaywallHeader reason={props.route.params.reason} />
        <ProBenefits />
        <PlanList
          selectedPlan={product?.plan}
          isDisabled={storeRequest.isPending}
          onSelect={setSelectedPlan}
        />
        <AppText variant="caption" color="textSecondary" align="center">
          Your garage and chase lists stay free.
        </AppText>
      </ScrollContent>
      <PurchaseFooter product={product} storeRequest={storeRequest} />
    </StackScreen>
  );
}
