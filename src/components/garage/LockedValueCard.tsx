import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { Glow } from '../common/Glow';
import { Touchable } from '../common/Touchable';

/** The free tier's header, which has no amounts and opens the Paywall. */
export function LockedValueCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label="See your total worth with Castmark Pro"
      onPress={() => navigation.navigate('Paywall', { reason: 'garageValue' })}
      style={[cardStyles.card, styles.card]}
    >
      <Glow color={colors.accentGlow} intensity={0.5} style={styles.glow} />
      <View style={styles.icon}>
        <Lock size={sizes.icon} color={colors.accent} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="accent">
          Castmark Pro
        </AppText>
        <AppText variant="heading">See your total worth</AppText>
        <AppText variant="caption" color="textSecondary">
          From real sold prices
        </AppText>
      </View>
      <View>
        <ChevronRight size={18} color={colors.textPrimary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  glow: { top: -130, bottom: -50, left: '25%', right: -200 },
  icon: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.accent, 0.14),
  },
  text: { flex: 1, gap: 2 },
});
