export const evidence = {
  title: '証憑',
  photo: 'レシートの写真',
  enlarge: '拡大する',
  zoomIn: '拡大',
  zoomOut: '縮小',
  openFile: 'ファイルを開く',
  share: '共有',
  fromCamera: '撮影',
  fromPhotos: '写真',
  fromFiles: 'ファイル',
  view: '証憑{{position}}を見る',
  remove: '証憑{{position}}を外す',
  camera: {
    shutter: 'シャッター',
    deniedTitle: 'カメラを使えません',
    deniedMessage:
      'レシートを撮るには、端末の設定でカメラを許可してください。撮影済みの写真からも登録できます。',
    openSettings: '設定を開く',
    failedTitle: 'カメラを起動できません',
    failedMessage:
      'ほかのアプリがカメラを使っていないか確かめてください。撮影済みの写真からも登録できます。',
  },
};
