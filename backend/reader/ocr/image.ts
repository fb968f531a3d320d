/** One byte per pixel, in shared memory so that worker threads receive it without a copy. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export function allocateImage(width: number, height: number): GrayImage {
  return {pixels: new Uint8Array(new SharedArrayBuffer(width * height)), width, height};
}
