import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import type { ScanMode } from '../../domain/suggestion';
import type { CameraController } from '../../hooks/useCameraController';
import { useIsCompact } from '../../hooks/useIsCompact';
import { TorchButton } from '../camera/TorchButton';
import { IconButton } from '../common/IconButton';
import { SegmentedControl, type Option } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';

const MODE_OPTIONS: Option<ScanMode>[] = [
  { value: 'card', label: 'Card' },
  { value: 'base', label: 'Loose base' },
];

interface ScanControlsProps {
  controller: CameraController;
  mode: ScanMode;
  canCapture: boolean;
  onChangeMode: (mode: ScanMode) => void;
  onCapture: () => void;
  onSearch: () => void;
}

export function ScanControls({
  controller,
  mode,
  canCapture,
  onChangeMode,
  onCapture,
  onSearch,
}: ScanControlsProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.controls, isCompact && styles.compactControls]}>
      <View style={styles.modes}>
        <SegmentedControl
          label="What to scan"
          options={MODE_OPTIONS}
          value={mode}
          onChange={onChangeMode}
        />
      </View>
      <View style={styles.buttons}>
        <TorchButton controller={controller} />
        <Touchable
          label="Take photo"
          disabled={!canCapture}
          onPress={onCapture}
          style={[styles.shutter, isCompact && styles.compactShutter]}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
        <IconButton
          label="Type a number or name"
          icon={Keyboard}
          onPress={onSearch}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    alignSelf: 'center',
    width: 280,
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
  compactControls: { gap: spacing.sm, paddingBottom: spacing.sm },
  modes: { paddingHorizontal: spacing.screen },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.textPrimary,
  },
  compactShutter: { width: 64, height: 64 },
  shutterCenter: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
