import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';

interface CameraUnavailableProps {
  /** Tells the user why this screen needs the camera. */
  rationale: string;
  onRetry: () => void;
}

/** Explains a missing permission or, when it is granted, a camera failure. */
export function CameraUnavailable({
  rationale,
  onRetry,
}: CameraUnavailableProps): ReactElement {
  const navigation = useNavigation();
  const { camera } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const searchAction = {
    label: 'Search instead',
    icon: Search,
    onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
  };

  return (
    <ScrollContent>
      {permission === 'notDetermined' && (
        <EmptyState
          icon={Camera}
          title="Know what you're holding"
          message={rationale}
          bodyStyle="supercar"
          actions={[
            { label: 'Start scanning', onPress: requestPermission },
            searchAction,
          ]}
        />
      )}
      {permission === 'denied' && (
        <EmptyState
          icon={CameraOff}
          title="Camera access is off"
          message={rationale}
          bodyStyle="muscle"
          colorFamily="orange"
          actions={[
            { label: 'Open Settings', onPress: camera.openPermissionSettings },
            searchAction,
          ]}
        />
      )}
      {permission === 'granted' && (
        <EmptyState
          icon={CameraOff}
          title="The camera isn't responding"
          message="Another app may be using the camera. Close that app and try again."
          bodyStyle="van"
          colorFamily="gray"
          actions={[{ label: 'Try again', onPress: onRetry }, searchAction]}
        />
      )}
    </ScrollContent>
  );
}
