export interface PickedDocument {
  uri: string;
  mimeType: string;
}

export interface DocumentService {
  /** Opens the system's file picker for PDF and CSV files. Resolves to `null` if it is cancelled. */
  pickMenuFile(): Promise<PickedDocument | null>;
  /** Opens the share sheet with `text` as the file `<baseName>.csv`. */
  shareCsv(baseName: string, text: string): Promise<void>;
}
