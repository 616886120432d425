import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from './AppText';

export interface IconListItemProps {
  icon: LucideIcon;
  text: string;
}

export function IconListItem({
  icon: Icon,
  text,
}: IconListItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <Icon size={18} color={colors.accent} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
