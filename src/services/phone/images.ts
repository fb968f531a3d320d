import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import type {ImageService} from '../types';

const JPEG_QUALITY = 0.85;

export const phoneImages: ImageService = {
  async resizeToJpeg(uri, maxSidePixels) {
    // Loading applies the EXIF orientation and decodes HEIC.
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSidePixels) {
      context.resize(
        original.width > original.height ? {width: maxSidePixels} : {height: maxSidePixels},
      );
    }
    const resized = await context.renderAsync();
    const saved = await resized.saveAsync({format: SaveFormat.JPEG, compress: JPEG_QUALITY});
    // Continuous shooting would otherwise hold each decoded photo until garbage collection.
    for (const nativeObject of [context, original, resized]) nativeObject.release();
    return saved.uri;
  },
};
