import {ApiError} from '@aotoji/books/api/errors';
import {LIMITS} from '@aotoji/books/limits';
import sharp from 'sharp';
import {allocateImage, type GrayImage} from './image';

const MAX_IMAGE_SIDE = 3200;

// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

/** Applies the EXIF orientation. */
export async function decodeImage(content: Uint8Array): Promise<GrayImage> {
  const {data, info} = await sharp(content, {limitInputPixels: LIMITS.imagePixels, failOn: 'error'})
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .greyscale()
    .raw({depth: 'uchar'})
    .toBuffer({resolveWithObject: true})
    .catch(({message}: Error) => {
      throw message.includes('pixel limit')
        ? new ApiError('image_too_large', `Image exceeds ${LIMITS.imagePixels} pixels`)
        : new ApiError('file_corrupt', `Image cannot be decoded: ${message}`);
    });
  const image = allocateImage(info.width, info.height);
  image.pixels.set(data);
  return image;
}
