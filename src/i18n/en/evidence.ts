import type {evidence as ja} from '../ja/evidence';

export const evidence: typeof ja = {
  title: 'Evidence',
  photo: 'Receipt photo',
  enlarge: 'Enlarge',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  openFile: 'Open the file',
  share: 'Share',
  fromCamera: 'Camera',
  fromPhotos: 'Photos',
  fromFiles: 'Files',
  view: 'View evidence {{position}}',
  remove: 'Remove evidence {{position}}',
  camera: {
    shutter: 'Shutter',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'To photograph receipts, allow the camera in your device’s settings. You can also use photos that you already have.',
    openSettings: 'Open settings',
    failedTitle: 'The camera did not start',
    failedMessage:
      'Check that no other app is using it. You can also use photos that you already have.',
  },
};
