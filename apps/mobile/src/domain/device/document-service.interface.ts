import type { RefObject } from "react";

export type ImageFileType = "png" | "jpg";
export type SharedFileType = ImageFileType | "pdf" | "zip" | "csv";

export interface PickedDocument {
  uri: string;
  mimeType: string;
}

export interface DocumentService {
  /** Opens the system's file picker for PDF and CSV files. Resolves to `null` if it is cancelled. */
  pickMenuFile(): Promise<PickedDocument | null>;
  /** Opens the share sheet with `content` in a file that is named after `title`. */
  shareFile(title: string, fileType: SharedFileType, content: Uint8Array | string): Promise<void>;
  printPdf(html: string, paper: { widthMm: number; heightMm: number }): Promise<Uint8Array>;
  /** Returns an image of the mounted native view of `viewRef`. */
  captureView(viewRef: RefObject<unknown>, fileType: ImageFileType): Promise<Uint8Array>;
}
