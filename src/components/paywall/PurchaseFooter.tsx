import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Product } from '../../services/types/billing';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { describeRenewal, formatPlanPrice } from './paywallTexts';
import {
  StoreRequestNotice,
  type StoreRequestProps,
} from './StoreRequestNotice';

interface PurchaseFooterProps extends StoreRequestProps {
  /** Undefined until the store has returned its plans. */
  product: Product | undefined;
}

export function PurchaseFooter({
  product,
  storeRequest,
}: PurchaseFooterProps): ReactElement {
  const navigation = useNavigation();
  const { isPending, mutate, variables } = storeRequest;
  const isRestoring = isPending && variables === 'restore';
  const isPurchasing = isPending && !isRestoring;
  return (
    <View style={styles.footer}>
      <StoreRequestNotice storeRequest={storeRequest} />
      {product && (
        <>
          <Button
            label={
              isPurchasing
                ? 'Waiting for the store…'
                : `Continue · ${formatPlanPrice(product)}`
            }
            onPress={() => mutate(product.plan)}
            isBusy={isPurchasing}
            isDisabled={isPending}
          />
          <AppText variant="caption" color="textSecondary" align="center">
            {describeRenewal(product.plan)}
          </AppText>
        </>
      )}
      <View style={styles.links}>
        <Button
          variant="link"
          label="Restore purchases"
          onPress={() => mutate('restore')}
          isBusy={isRestoring}
          isDisabled={isPending}
        />
        <Button
          variant="link"
          label="Terms"
          onPress={() => navigation.navigate('Legal', { topic: 'terms' })}
        />
        <Button
          variant="link"
          label="Privacy"
          onPress={() => navigation.navigate('Legal', { topic: 'privacy' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: 10,
  },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
