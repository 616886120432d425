import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { Product } from '../../services/types/billing';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { formatPlanPrice, PLAN_TEXTS } from './paywallTexts';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanOption({
  product,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactElement {
  const isCompact = useIsCompact();
  const { name, renewal } = PLAN_TEXTS[product.plan];
  const Icon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      label={`${name}, ${formatPlanPrice(product)}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        cardStyles.card,
        styles.option,
        isCompact && styles.compact,
        isSelected && styles.selected,
      ]}
    >
      <Icon
        size={24}
        color={isSelected ? colors.accent : colors.textSecondary}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {renewal}
        </AppText>
      </View>
      <AppText variant="priceSmall">{product.localizedPrice}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compact: { paddingVertical: spacing.sm },
  selected: { borderColor: colors.accent },
  text: { flex: 1 },
});
