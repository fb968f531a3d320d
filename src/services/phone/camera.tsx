import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import type {CameraService, LocalFile, ViewfinderProps} from '../types';
import {toFileUri} from './paths';

function Viewfinder({isActive, isTorchOn, onReady, onError}: ViewfinderProps) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});
  const [isStarted, setIsStarted] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';
  if (!device) return null;

  async function capturePhoto(): Promise<LocalFile> {
    const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
    return {uri: toFileUri(filePath), name: 'receipt.jpg', mime: 'image/jpeg', byteCount: null};
  }

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // Held flat over a receipt, the phone's orientation sensor is unreliable.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      // Setting a torch mode fails without a torch, and on Android before the session has started.
      torchMode={device.hasTorch && isStarted ? torchMode : undefined}
      onStarted={() => {
        setIsStarted(true);
        onReady({hasTorch: device.hasTorch, capturePhoto});
      }}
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
