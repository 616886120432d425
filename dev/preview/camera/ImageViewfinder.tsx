import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import type { ViewfinderProps } from '../../../src/services/types/camera';
import { captureFrame } from './captureFrame';

interface ImageViewfinderProps extends ViewfinderProps {
  url: string;
  /** Shows and captures the whole image, ignoring `selectCrop`. */
  isUncropped?: boolean;
}

export function ImageViewfinder({
  ref,
  url,
  isUncropped = false,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ImageViewfinderProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  const [isLoaded, setIsLoaded] = useState(false);

  useImperativeHandle(ref, () => ({
    async capturePhoto(options) {
      const image = imageRef.current!;
      await image.decode();
      const selectCrop = isUncropped ? undefined : options.selectCrop;
      return captureFrame(image, { ...options, selectCrop });
    },
    focusAt: async () => {},
  }));

  useEffect(() => {
    if (isActive && isLoaded) {
      onReady();
    }
  }, [isActive, isLoaded, onReady]);

  return (
    <img
      ref={imageRef}
      src={url}
      alt=""
      className="viewfinder"
      data-uncropped={isUncropped}
      data-torch={isTorchOn}
      onLoad={() => setIsLoaded(true)}
      onError={() => onError(new Error('The camera source is not an image.'))}
    />
  );
}
