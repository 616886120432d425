import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ButtonProps;
}

export function SectionHeader({
  title,
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  title: { flex: 1 },
});
