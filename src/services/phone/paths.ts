// react-native-fs takes plain paths and does not decode URIs; the other libraries use file URIs.
const FILE_SCHEME = 'file://';

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

export function toSafeFileName(name: string): string {
  return name.replace(/[/\\:*?"<>|%#]|^\.*$/g, '_');
}
