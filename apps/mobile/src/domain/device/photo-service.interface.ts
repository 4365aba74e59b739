export type PhotoSource = "library" | "camera";

/** PNG is for logos, whose transparency JPEG would lose. */
export type PhotoFormat = "jpeg" | "png";

export interface PhotoFile {
  uri: string;
  format: PhotoFormat;
}

/** An upright image in a temporary file. */
export interface LocalPhoto extends PhotoFile {
  width: number;
  height: number;
  focalLength35mm: number | null;
}

/** An image as a camera or the photo library returns it, in any format and orientation. */
export interface RawPhoto {
  uri: string;
  exif?: Record<string, unknown> | null;
}

export class CameraPermissionError extends Error {
  override readonly name = "CameraPermissionError";

  constructor() {
    super("Camera permission is denied");
  }
}

export interface PhotoService {
  /**
   * Opens the system's picker or camera and converts the result to `format` (default JPEG).
   * Resolves with `null` when the user cancels.
   * @throws CameraPermissionError
   */
  pickPhoto(source: PhotoSource, format?: PhotoFormat): Promise<LocalPhoto | null>;
  convertPhoto(photo: RawPhoto, format?: PhotoFormat): Promise<LocalPhoto>;
  /** Returns the RGBA pixels of the region of `photo` that `measureSharpness` expects. */
  readSharpnessSample(photo: LocalPhoto): Promise<Uint8Array>;
  /** Downloads those of `urls` that the image cache lacks, so that they show offline. */
  prefetchImages(urls: string[]): Promise<void>;
  /** Returns the cached upload `url` as a data URL, or `null` if it is not in the image cache. */
  readCachedImage(url: string): Promise<string | null>;
  /** Returns `photo` as a data URL, at a width that suits a phone's screen. */
  readLocalImage(photo: PhotoFile): Promise<string>;
}
