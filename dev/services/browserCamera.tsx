/** @jsxImportSource react */
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {CameraService, ViewfinderProps} from '../../src/services/types';
import {readUri, toLocalFile} from './browserFiles';
import {encodeJpeg} from './browserImages';

const FILL_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
const SWITCH_STYLE = {
  position: 'absolute',
  top: 32,
  padding: '8px 14px',
  borderRadius: 20,
  background: '#020617',
  color: 'white',
  fontSize: 13,
} as const;

let hasWebcam = false;
let nextSampleIndex = 0;

function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 4096}, height: {ideal: 4096}},
  });
}

function closeWebcam(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function SampleViewfinder({onReady}: ViewfinderProps) {
  const [sampleIndex, setSampleIndex] = useState(nextSampleIndex);
  const [photoUri, setPhotoUri] = useState<string>();
  // Offline, the request fails and the previous sample stays in view.
  const loadingRef = useRef<Promise<Blob | undefined>>(Promise.resolve(undefined));

  useEffect(() => {
    const previousLoading = loadingRef.current;
    loadingRef.current = readUri(`/sample-receipts/${sampleIndex}`).catch(() => previousLoading);
    void loadingRef.current.then(photo => photo && setPhotoUri(URL.createObjectURL(photo)));
  }, [sampleIndex]);

  async function capturePhoto() {
    const photo = await loadingRef.current;
    setSampleIndex(advanceSampleIndex());
    return toLocalFile(photo ?? new Blob(), 'receipt.jpg');
  }

  return (
    photoUri && (
      <img
        alt=""
        src={photoUri}
        style={FILL_STYLE}
        onLoad={() => onReady({hasTorch: false, capturePhoto})}
      />
    )
  );
}

function advanceSampleIndex(): number {
  return ++nextSampleIndex;
}

function WebcamViewfinder({isActive, onReady, onError}: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (!isActive) return;
    const opening = openWebcam();
    opening.then(
      stream => videoRef.current && (videoRef.current.srcObject = stream),
      (error: Error) => reportError(error),
    );
    return () => void opening.then(closeWebcam, () => undefined);
  }, [isActive]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={FILL_STYLE}
      onPlaying={({currentTarget: video}) =>
        onReady({
          hasTorch: false,
          capturePhoto: async () => toLocalFile(await encodeJpeg(video, Infinity), 'receipt.jpg'),
        })
      }
    />
  );
}

function Viewfinder(props: ViewfinderProps) {
  const [isWebcamShown, setIsWebcamShown] = useState(hasWebcam);
  if (!isWebcamShown) return <SampleViewfinder {...props} />;
  return (
    <>
      <WebcamViewfinder {...props} />
      <button style={SWITCH_STYLE} onClick={() => setIsWebcamShown(false)}>
        Show sample receipts
      </button>
    </>
  );
}

export const browserCamera: CameraService = {
  async requestPermission() {
    try {
      closeWebcam(await openWebcam());
      hasWebcam = true;
      return true;
    } catch (error) {
      return (error as DOMException).name !== 'NotAllowedError';
    }
  },
  hasPermission: async () =>
    (await navigator.permissions.query({name: 'camera'})).state === 'granted',
  Viewfinder,
};
