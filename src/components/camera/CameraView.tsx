import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { CameraController } from '../../hooks/useCameraController';
import type { ViewfinderProps } from '../../services/types/camera';

interface CameraViewProps extends ViewProps {
  controller: CameraController;
  subject: ViewfinderProps['subject'];
}

/** The camera image, with `children` drawn over it in the same coordinates. */
export function CameraView({
  controller,
  subject,
  style,
  children,
  ...viewProps
}: CameraViewProps): ReactElement {
  const { Viewfinder } = useServices().camera;
  const isFocused = useIsFocused();
  return (
    <View testID="camera-view" style={[styles.view, style]} {...viewProps}>
      {/* Tabs stay mounted, and only one viewfinder can own the camera. */}
      {isFocused && (
        <Viewfinder subject={subject} {...controller.viewfinderProps} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
});
