import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../common/AppText';

export interface TipProps {
  icon: LucideIcon;
  text: string;
}

export function Tip({ icon: Icon, text }: TipProps): ReactElement {
  return (
    <View style={styles.tip}>
      <Icon size={18} color={colors.accent} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
