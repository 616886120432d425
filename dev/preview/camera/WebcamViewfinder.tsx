import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';

import type { ViewfinderProps } from '../../../src/services/types/camera';
import { captureFrame } from './captureFrame';

const STREAM_CONSTRAINTS: MediaStreamConstraints = {
  video: { facingMode: 'environment', width: { ideal: 1920 } },
};

export function WebcamViewfinder({
  ref,
  isActive,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    capturePhoto: options => captureFrame(videoRef.current!, options),
    focusAt: async () => {},
  }));

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const video = videoRef.current!;
    const pendingTracks = navigator.mediaDevices
      .getUserMedia(STREAM_CONSTRAINTS)
      .then(stream => {
        video.srcObject = stream;
        return stream.getTracks();
      }, onError);
    return () => {
      pendingTracks.then(tracks => tracks?.forEach(track => track.stop()));
    };
  }, [isActive, onError]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      className="viewfinder"
      onPlaying={onReady}
    />
  );
}
