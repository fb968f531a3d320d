import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, type CameraRef, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import type {CameraService, LocalFile, ViewfinderProps} from '../types';
import {toFileUri} from './paths';

function Viewfinder({isActive, isTorchOn, onReady, onError}: ViewfinderProps) {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const [isStarted, setIsStarted] = useState(false);

  // Not the torchMode prop: it reports to onError when Android cancels a superseded request.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (!isStarted || !controller?.device.hasTorch) return;
    controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [isStarted, isTorchOn]);

  async function capturePhoto(): Promise<LocalFile> {
    const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
    return {uri: toFileUri(filePath), name: 'receipt.jpg', mime: 'image/jpeg', byteCount: null};
  }

  function handleStarted() {
    setIsStarted(true);
    onReady({hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false, capturePhoto});
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      // Given a position, a device without that camera calls onError.
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default SurfaceView supports neither layering nor the screen transition.
      implementationMode="compatible"
      // Held flat over a receipt, the phone's orientation sensor is unreliable.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
}

async function hasPermission(): Promise<boolean> {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const phoneCamera: CameraService = {
  hasPermission,
  requestPermission: async () => (await hasPermission()) || VisionCamera.requestCameraPermission(),
  Viewfinder,
};
