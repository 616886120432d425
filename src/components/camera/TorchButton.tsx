import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement } from 'react';

import type { CameraController } from '../../hooks/useCameraController';
import { IconButton } from '../common/IconButton';

interface TorchButtonProps {
  controller: CameraController;
}

export function TorchButton({ controller }: TorchButtonProps): ReactElement {
  return (
    <IconButton
      label={controller.isTorchOn ? 'Turn light off' : 'Turn light on'}
      icon={Flashlight}
      isActive={controller.isTorchOn}
      isDisabled={!controller.isReady}
      onPress={controller.toggleTorch}
    />
  );
}
