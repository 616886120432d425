import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { PLANS, type Plan } from '../../domain/entitlement';
import { useProducts } from '../../hooks/usePurchase';
import { Notice } from '../common/Notice';
import { Skeleton } from '../common/Skeleton';
import { PlanOption } from './PlanOption';

interface PlanListProps {
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

/** The store's plans, or their loading or unavailable state. */
export function PlanList({
  selectedPlan,
  isDisabled,
  onSelect,
}: PlanListProps): ReactElement {
  const { data: products, isError, refetch } = useProducts();
  if (!products) {
    return isError ? (
      <Notice
        tone="error"
        icon={Store}
        title="The store isn't available"
        message="Check your connection."
        action={{ label: 'Try again', onPress: refetch }}
      />
    ) : (
      <Skeleton
        label="Loading plans"
        blockHeight={64}
        blockCount={PLANS.length}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {products.map(product => (
        <PlanOption
          key={product.plan}
          product={product}
          isSelected={product.plan === selectedPlan}
          isDisabled={isDisabled}
          onPress={() => onSelect(product.plan)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
