import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { BodyStyle } from '../../domain/bodyStyle';
import type { ColorFamily } from '../../domain/catalog';
import { useIsCompact } from '../../hooks/useIsCompact';
import { CarArtwork } from '../artwork/CarArtwork';
import { PAINTS } from '../artwork/paints';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Glow } from './Glow';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The first action is the primary one. */
  actions?: ButtonProps[];
  bodyStyle?: BodyStyle;
  colorFamily?: ColorFamily;
}

/** An empty or error state. It does not scroll: put it in a `ScrollContent`. */
export function EmptyState({
  icon: Icon,
  title,
  message,
  actions = [],
  bodyStyle = 'coupe',
  colorFamily = 'blue',
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.container}>
      <View style={isCompact ? styles.compactArtwork : styles.artwork}>
        <Glow color={PAINTS[colorFamily].base} style={styles.glow} />
        <CarArtwork bodyStyle={bodyStyle} colorFamily={colorFamily} />
        <View style={styles.icon}>
          <Icon size={sizes.icon} color={colors.textPrimary} />
        </View>
      </View>
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  artwork: { width: 230, paddingTop: 36, paddingBottom: spacing.lg },
  compactArtwork: { width: 170, paddingTop: spacing.xl },
  glow: { left: -40, right: -40, bottom: -20 },
  icon: {
    position: 'absolute',
    top: spacing.xs,
    right: 0,
    padding: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
