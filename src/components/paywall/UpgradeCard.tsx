import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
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

interface UpgradeCardProps {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => void;
}

/** The free tier's link to the Paywall. */
export function UpgradeCard({
  icon: Icon,
  title,
  description,
  onPress,
}: UpgradeCardProps): ReactElement {
  return (
    <Touchable
      label={`Castmark Pro: ${title}`}
      onPress={onPress}
      style={[cardStyles.card, styles.card]}
    >
      <Glow color={colors.accentGlow} intensity={0.5} style={styles.glow} />
      <View style={styles.icon}>
        <Icon size={sizes.icon} color={colors.accent} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" color="accent">
          Castmark Pro
        </AppText>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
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
