import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { DocumentService } from "@/domain/device/document-service.interface";

/** Android's file providers disagree on the type of a CSV file. */
const MENU_FILE_TYPES = [
  "application/pdf",
  "text/*",
  "application/csv",
  "application/vnd.ms-excel",
];
const MAX_BASE_NAME_LENGTH = 50;

function toFileName(baseName: string): string {
  const characters = [...baseName.replace(/[\\/:*?"<>|#%[\].\s]+/g, " ").trim()];
  return `${characters.slice(0, MAX_BASE_NAME_LENGTH).join("") || "Menu"}.csv`;
}

export const deviceDocumentService: DocumentService = {
  async pickMenuFile() {
    const { assets } = await getDocumentAsync({ type: MENU_FILE_TYPES });
    const asset = assets?.[0];
    return asset
      ? { uri: asset.uri, mimeType: asset.mimeType ?? "application/octet-stream" }
      : null;
  },
  async shareCsv(baseName, text) {
    const file = new File(Paths.cache, toFileName(baseName));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },
};
