import parseExif from "exif-reader";
import sharp from "sharp";

/** Returns the 35 mm equivalent focal length from a photo's EXIF data, or null if it has none. */
export async function readFocalLength(encodedPhoto: Uint8Array): Promise<number | null> {
  const { exif } = await sharp(encodedPhoto).metadata();
  try {
    // EXIF stores 0 for an unknown focal length.
    const focalLength35mm = (exif && parseExif(exif).Photo?.FocalLengthIn35mmFilm) ?? 0;
    return focalLength35mm > 0 ? focalLength35mm : null;
  } catch {
    // Malformed metadata does not make the pixels unusable.
    return null;
  }
}
