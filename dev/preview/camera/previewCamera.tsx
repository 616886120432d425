import './viewfinder.css';

import { useMemo, useSyncExternalStore, type ReactElement } from 'react';

import type {
  Camera,
  ViewfinderProps,
} from '../../../src/services/types/camera';
import { createFakeCameraPermission } from '../../standIns/cameraPermission';
import type { Scenario } from '../../standIns/scenario';
import { useSimulatedCameraError } from '../../standIns/useSimulatedCameraError';
import type { CameraSourceStore } from './cameraSource';
import { ImageViewfinder } from './ImageViewfinder';
import { renderSampleUrl, type SampleName } from './samples';
import { WebcamViewfinder } from './WebcamViewfinder';

const DEFAULT_SAMPLES: Record<ViewfinderProps['subject'], SampleName> = {
  card: 'HKL08',
  base: 'base',
  pegs: 'pegs',
};

/** Creates a camera that shows the sample, file or webcam selected in `store`. */
export function createPreviewCamera(
  scenario: Scenario,
  store: CameraSourceStore,
): Camera {
  function Viewfinder(props: ViewfinderProps): ReactElement {
    const source = useSyncExternalStore(store.subscribe, store.getSource);
    useSimulatedCameraError(scenario, props.onError);

    if (source === 'webcam') {
      return <WebcamViewfinder {...props} />;
    }
    if (typeof source === 'object') {
      // A file cannot be moved into Scan's guide. Peg Check's outlines, however,
      // require an image that covers the view.
      const isUncropped = props.subject !== 'pegs';
      return (
        <ImageViewfinder
          {...props}
          url={source.fileUrl}
          isUncropped={isUncropped}
        />
      );
    }
    const name = source === 'auto' ? DEFAULT_SAMPLES[props.subject] : source;
    return <SampleViewfinder {...props} name={name} />;
  }

  return {
    ...createFakeCameraPermission(scenario),
    Viewfinder,
    deletePhoto: async photo => URL.revokeObjectURL(photo.uri),
  };
}

function SampleViewfinder({
  name,
  ...viewfinderProps
}: ViewfinderProps & { name: SampleName }): ReactElement {
  const url = useMemo(() => renderSampleUrl(name), [name]);
  return <ImageViewfinder {...viewfinderProps} url={url} />;
}
