import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

const TONES = {
  info: { icon: Info, color: colors.accent },
  success: { icon: CircleCheck, color: colors.positive },
  error: { icon: CircleAlert, color: colors.negative },
};

export interface NoticeProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: ButtonProps;
}

/** An inline message. Screen readers announce a success or an error. */
export function Notice({
  title,
  message,
  tone = 'info',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { color } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  useAnnouncement(tone === 'info' ? undefined : title);

  return (
    <View
      style={[styles.notice, { backgroundColor: applyOpacity(color, 0.1) }]}
    >
      <Icon size={sizes.icon} color={color} />
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <AppText variant="captionStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
        {action && <Button variant="link" {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  // The action wraps below the text if it would leave less than `flexBasis`.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexBasis: 140, paddingVertical: spacing.md },
});
