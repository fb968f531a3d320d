import {ImageManipulator, type ImageRef, SaveFormat} from 'expo-image-manipulator';
import {Images} from 'react-native-nitro-image';
import type {ImageService} from '../types';
import {toAbsolutePath, toFileUri} from './paths';

const JPEG_QUALITY_PERCENT = 85;
const OPAQUE_EXTENSION = /\.(jpe?g|hei[cf])$/i;
const WHITE = {r: 1, g: 1, b: 1, a: 1};

async function saveOpaqueImage(image: ImageRef): Promise<string> {
  const options = {format: SaveFormat.JPEG, compress: JPEG_QUALITY_PERCENT / 100};
  return (await image.saveAsync(options)).uri;
}

/** Android's JPEG encoder writes transparent pixels as black, which would hide black text. */
async function saveOnWhiteBackground(image: ImageRef): Promise<string> {
  const {uri, width, height} = await image.saveAsync({format: SaveFormat.PNG});
  const foreground = await Images.loadFromFileAsync(toAbsolutePath(uri));
  // Without alpha, Android would create a bitmap with 16-bit colour.
  const hasAlpha = true;
  const background = await Images.createBlankImageAsync(width, height, hasAlpha, WHITE);
  const composite = await background.renderIntoAsync(foreground, 0, 0, width, height);
  const path = await composite.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
  for (const nativeObject of [foreground, background, composite]) nativeObject.dispose();
  return toFileUri(path);
}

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
    const saveJpeg = OPAQUE_EXTENSION.test(uri) ? saveOpaqueImage : saveOnWhiteBackground;
    const jpegUri = await saveJpeg(resized);
    // Continuous shooting would otherwise hold each decoded photo until garbage collection.
    for (const nativeObject of [context, original, resized]) nativeObject.release();
    return jpegUri;
  },
};
