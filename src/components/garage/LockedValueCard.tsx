import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { UpgradeCard } from '../paywall/UpgradeCard';

/** The free tier's header, which has no amounts. */
export function LockedValueCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <UpgradeCard
      icon={Lock}
      title="See your total worth"
      description="From real sold prices"
      onPress={() => navigation.navigate('Paywall', { reason: 'garageValue' })}
    />
  );
}
