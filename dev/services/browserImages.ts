import type {ImageService} from '../../src/services/types';
import {readUri} from './browserFiles';

export async function encodeJpeg(source: ImageBitmapSource, maxSidePixels: number): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.85});
}

export const browserImages: ImageService = {
  resizeToJpeg: async (uri, maxSidePixels) =>
    URL.createObjectURL(await encodeJpeg(await readUri(uri), maxSidePixels)),
};
