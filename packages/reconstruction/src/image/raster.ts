/** Row-major pixels, top row first. */
export interface Raster<Data> {
  width: number;
  height: number;
  data: Data;
}

/** Three sRGB bytes per pixel. */
export type RgbImage = Raster<Uint8Array>;

/** One byte per pixel: 1 inside, 0 outside. */
export type Mask = Raster<Uint8Array>;

/** One float per pixel. */
export type FloatImage = Raster<Float32Array>;

// Shared memory lets worker threads read a raster without copying it.

export function createRgbImage(width: number, height: number): RgbImage {
  return { width, height, data: new Uint8Array(new SharedArrayBuffer(width * height * 3)) };
}

export function createMask(width: number, height: number): Mask {
  return { width, height, data: new Uint8Array(new SharedArrayBuffer(width * height)) };
}

export function createFloatImage(width: number, height: number): FloatImage {
  const byteLength = width * height * Float32Array.BYTES_PER_ELEMENT;
  return { width, height, data: new Float32Array(new SharedArrayBuffer(byteLength)) };
}

/** Returns a raster of the same size. Unlike a spread, it keeps V8's hidden class: see `createCamera`. */
export function replaceData<Data>({ width, height }: Raster<unknown>, data: Data): Raster<Data> {
  return { width, height, data };
}

/** Pixel coordinates outside the image are outside the mask. */
export function isInsideMask({ width, height, data }: Mask, x: number, y: number): boolean {
  return x >= 0 && y >= 0 && x < width && y < height && data[(y | 0) * width + (x | 0)] === 1;
}
