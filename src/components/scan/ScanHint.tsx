import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { ScanMode } from '../../domain/suggestion';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { SCAN_MODES } from './scanModes';

interface ScanHintProps {
  mode: ScanMode;
  isOnline: boolean;
  onSearch: () => void;
}

/** Says how to aim the camera, or that scanning is impossible offline. */
export function ScanHint({
  mode,
  isOnline,
  onSearch,
}: ScanHintProps): ReactElement {
  if (!isOnline) {
    return (
      <View style={styles.notice}>
        <Notice
          icon={WifiOff}
          title="Offline – can't scan"
          message="Search still works."
          action={{ label: 'Search', onPress: onSearch }}
        />
      </View>
    );
  }
  return (
    <View accessible style={styles.hint}>
      <AppText variant="bodyStrong" align="center">
        {SCAN_MODES[mode].instruction}
      </AppText>
      <AppText variant="caption" align="center" style={styles.detail}>
        {SCAN_MODES[mode].hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  // `textSecondary` has too little contrast over a bright camera image.
  detail: { opacity: 0.85 },
  notice: {
    marginHorizontal: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
