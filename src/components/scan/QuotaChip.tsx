import { useNavigation } from '@react-navigation/native';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';

import { useIsPro } from '../../hooks/useEntitlement';
import { useRemainingFreeCount } from '../../hooks/useQuota';
import { Chip } from '../common/Chip';

/** Shows the remaining identifications and opens the plans. */
export function QuotaChip(): ReactElement | null {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const remainingCount = useRemainingFreeCount();
  if (isPro) {
    return (
      <Chip
        isActive
        label="Unlimited"
        leadingIcon={InfinityIcon}
        onPress={() => navigation.navigate('Settings')}
      />
    );
  }
  if (remainingCount === undefined) {
    return null;
  }
  return (
    <Chip
      isActive
      label={`${remainingCount} free left`}
      onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
    />
  );
}
