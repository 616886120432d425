import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type ColorName } from '../../constants/theme';
import { joinParts } from '../../domain/text';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  onPress?: () => void;
  /** The icon at the end of a pressable row. */
  actionIcon?: LucideIcon;
}

/** A row of a `ListCard`. */
export function ListRow({
  title,
  description,
  value,
  icon: Icon,
  iconColor = 'accent',
  onPress,
  actionIcon: ActionIcon = ChevronRight,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon && <Icon size={22} color={colors[iconColor]} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={joinParts([title, description, value], ', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <ActionIcon size={18} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%' },
});
