import sharp from "sharp";

const SQUARES_PER_SIDE = 15;

/** A chequerboard, which passes the blur check unless `isBlurry`. */
export function createPhoto({ width = 1024, height = 1024, isBlurry = false } = {}) {
  const squares = Uint8Array.from({ length: SQUARES_PER_SIDE ** 2 }, (_, index) =>
    index % 2 === 0 ? 110 : 150,
  );
  return sharp(squares, { raw: { width: SQUARES_PER_SIDE, height: SQUARES_PER_SIDE, channels: 1 } })
    .resize(width, height, { fit: "fill", kernel: isBlurry ? "cubic" : "nearest" })
    .jpeg();
}

export const SMALL_PHOTO = await createPhoto({ width: 60, height: 40 }).toBuffer();
export const CAPTURE_PHOTO = await createPhoto().toBuffer();
