import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {DocumentKind, PickerService} from '../types';
import {toSafeFileName} from './paths';

const PICKER_TYPES: Record<DocumentKind, string> = {
  image: types.images,
  pdf: types.pdf,
  // Android keeps the type that the bank's server sent, which for CSV can be anything.
  csv: Platform.OS === 'android' ? types.allFiles : 'public.text',
};

function ignoreCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
}

export const phonePickers: PickerService = {
  // The system photo picker runs outside the app and needs no permission.
  async pickPhotos() {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 0,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode)
      throw new Error(`launchImageLibrary failed with "${errorCode}": ${errorMessage}`);
    return assets.flatMap(({uri, fileName, type, fileSize}) =>
      uri
        ? [
            {
              uri,
              name: fileName ?? 'photo.jpg',
              mime: type ?? 'image/jpeg',
              byteCount: fileSize ?? null,
            },
          ]
        : [],
    );
  },

  async pickDocument(kinds) {
    const [document] = await pick({type: kinds.map(kind => PICKER_TYPES[kind])}).catch(
      ignoreCancellation,
    );
    if (!document) return null;
    const name = document.name ?? 'document';
    // Android returns a content URI, which may point at a cloud file that is not downloaded yet.
    const [copy] = await keepLocalCopy({
      files: [{uri: document.uri, fileName: toSafeFileName(name)}],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    return {uri: copy.localUri, name, mime: document.type ?? '', byteCount: document.size};
  },
};
