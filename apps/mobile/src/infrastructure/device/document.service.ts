import { toByteArray } from "base64-js";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync, type SharingOptions } from "expo-sharing";
import { captureRef } from "react-native-view-shot";
import type { DocumentService, SharedFileType } from "@/domain/device/document-service.interface";
import { createFileName } from "@/domain/device/file-name.rules";

/** Android's file providers disagree on the type of a CSV file. */
const MENU_FILE_TYPES = [
  "application/pdf",
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
];

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  jpg: { mimeType: "image/jpeg", UTI: "public.jpeg" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  png: { mimeType: "image/png", UTI: "public.png" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
};

function toPoints(millimetres: number): number {
  return Math.round((millimetres * 72) / 25.4);
}

export const deviceDocumentService: DocumentService = {
  async pickMenuFile() {
    const { assets } = await getDocumentAsync({ type: MENU_FILE_TYPES });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, mimeType: asset.mimeType ?? "application/octet-stream" }
      : null;
  },
  async shareFile(title, fileType, content) {
    const file = new File(Paths.cache, createFileName(title, fileType));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, SHARING_OPTIONS[fileType]);
  },
  async printPdf(html, { widthMm, heightMm }) {
    const pageSize = { width: toPoints(widthMm), height: toPoints(heightMm) };
    // Without `textZoom`, Android applies the phone's text size to the page.
    const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
    return new File(uri).bytes();
  },
  async captureView(viewRef, fileType) {
    return toByteArray(await captureRef(viewRef, { format: fileType, result: "base64" }));
  },
};
