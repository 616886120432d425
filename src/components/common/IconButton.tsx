import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  isActive = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, isActive && styles.active]}
    >
      <Icon
        size={sizes.icon}
        color={isActive ? colors.textInverse : colors.textPrimary}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
  active: { backgroundColor: colors.textPrimary },
});
