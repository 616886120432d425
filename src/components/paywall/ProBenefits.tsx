import ChartLine from 'lucide-react-native/icons/chart-line';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconListItem } from '../common/IconListItem';

const BENEFITS = [
  { icon: InfinityIcon, text: 'Unlimited scans and lookups' },
  { icon: ReceiptText, text: 'Every sale, with its date and link' },
  { icon: ChartLine, text: 'Price history for each release' },
  { icon: Wallet, text: "Your garage's worth vs. what you paid" },
];

export function ProBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(benefit => (
        <IconListItem key={benefit.text} {...benefit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
