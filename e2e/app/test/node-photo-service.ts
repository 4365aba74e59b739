import { getSharpnessCrop, SHARPNESS_SAMPLE_SIZE_PX } from "@cloche/domain";
import path from "node:path";
import sharp from "sharp";
import type {
  LocalPhoto,
  PhotoFile,
  PhotoService,
  RawPhoto,
} from "@/domain/device/photo-service.interface";

/** Returns the path of a sharp 1200 x 1600 photo of a sample dish. */
export function getSamplePhotoPath(angle = "oblique", dish = "margherita") {
  return path.join(__dirname, "../../../dev/sample-dishes", dish, `${angle}.jpg`);
}

export class NodePhotoService implements PhotoService {
  /** The files that the user picks, in order. When it is empty, the user cancels. */
  readonly pickedPaths: string[] = [];
  readonly prefetchedUrls: string[] = [];

  async pickPhoto() {
    const uri = this.pickedPaths.shift();
    return uri === undefined ? null : this.convertPhoto({ uri });
  }

  async convertPhoto({ uri, exif }: RawPhoto): Promise<LocalPhoto> {
    const { width, height } = await sharp(uri).metadata();
    const focalLength35mm = exif ? Number(exif.FocalLenIn35mmFilm) : null;
    return { uri, format: "jpeg", width, height, focalLength35mm };
  }

  readSharpnessSample({ uri, width, height }: LocalPhoto) {
    const { left, top, sidePx } = getSharpnessCrop(width, height);
    return sharp(uri)
      .extract({ left, top, width: sidePx, height: sidePx })
      .resize(SHARPNESS_SAMPLE_SIZE_PX)
      .ensureAlpha()
      .raw()
      .toBuffer();
  }

  /** The data URL holds `url` itself, so that a test can tell which image was embedded. */
  async readCachedImage(url: string) {
    return this.prefetchedUrls.includes(url) ? `data:image/webp,${url}` : null;
  }

  async readLocalImage({ uri, format }: PhotoFile) {
    const bytes = await sharp(uri).resize(16).toFormat(format).toBuffer();
    return `data:image/${format};base64,${bytes.toString("base64")}`;
  }

  prefetchImages(urls: string[]) {
    this.prefetchedUrls.push(...urls);
    return Promise.resolve();
  }
}
