import {useIsForeground} from '@/hooks/useIsForeground';
import {useServices} from '@/services/context';
import type {ViewfinderHandle} from '@/services/types';
import {useEffect, useState} from 'react';

type CameraStatus = 'requestingPermission' | 'denied' | 'granted' | 'failed';

/** Permission and readiness of the camera shown by <CameraFrame>. Prompts once `isNeeded` is true. */
export function useCamera(isNeeded = true) {
  const {camera} = useServices();
  const isForeground = useIsForeground();
  const [viewfinder, setViewfinder] = useState<ViewfinderHandle | null>(null);
  const [status, setStatus] = useState<CameraStatus>('requestingPermission');

  useEffect(() => {
    if (!isNeeded || status !== 'requestingPermission') return;
    camera.requestPermission().then(
      isGranted => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('failed'),
    );
  }, [camera, isNeeded, status]);

  // The user may have come back from the system settings.
  useEffect(() => {
    if (!isForeground || status !== 'denied') return;
    void camera.hasPermission().then(isGranted => isGranted && setStatus('granted'));
  }, [camera, isForeground, status]);

  return {
    status,
    /** Null until a photo can be taken. */
    viewfinder,
    setViewfinder,
    restart: () => setStatus('requestingPermission'),
    handleError() {
      setViewfinder(null);
      setStatus('failed');
    },
  };
}

export type CameraControl = ReturnType<typeof useCamera>;
