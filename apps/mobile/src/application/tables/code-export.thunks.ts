import type { Venue } from "@cloche/domain";
import {
  PAPER_SIZES,
  renderCardSheets,
  type CodeCard,
  type PaperName,
  type SheetLayoutName,
} from "@cloche/guest-menu/table-cards";
import { zipSync } from "fflate";
import { setupFinished } from "@/application/preferences/preferences.slice";
import type { AppThunk } from "@/application/store/store.types";
import { createNetworkError } from "@/domain/api/request.error";
import type { ImageFileType } from "@/domain/device/document-service.interface";
import { createFileName } from "@/domain/device/file-name.rules";
import { selectCardDesign } from "./code-export.selectors";

export type ExportFormat = "pdf" | ImageFileType;

export interface ExportSettings {
  format: ExportFormat;
  layoutName: SheetLayoutName;
  paperName: PaperName;
}

export type CardCapturer = (card: CodeCard, fileType: ImageFileType) => Promise<Uint8Array>;

interface CodeExport extends ExportSettings {
  venue: Venue;
  /** Names the shared file. */
  title: string;
  cards: CodeCard[];
  captureCard: CardCapturer;
}

/** Fails when the logo cannot be loaded, so that no code is printed without it. */
function loadLogo(): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { photos }) => {
    const { logoUrl } = selectCardDesign(getState());
    if (!logoUrl) return null;
    await photos.prefetchImages([logoUrl]);
    const dataUrl = await photos.readCachedImage(logoUrl);
    if (dataUrl) return dataUrl;
    throw createNetworkError(`The logo ${logoUrl} could not be downloaded`);
  };
}

/** Entries are numbered, because labels need not be unique. */
async function archiveImages(
  { cards, captureCard }: CodeExport,
  fileType: ImageFileType,
): Promise<Uint8Array> {
  const images: Record<string, Uint8Array> = {};
  for (const [index, card] of cards.entries()) {
    const number = String(index + 1).padStart(String(cards.length).length, "0");
    images[createFileName(`${number} - ${card.label}`, fileType)] = await captureCard(
      card,
      fileType,
    );
  }
  return zipSync(images, { level: 0 });
}

/** Opens the share sheet with one PDF, one image, or a ZIP of several images. */
export function exportCodes(codeExport: CodeExport): AppThunk<Promise<void>> {
  return async (dispatch, getState, { documents }) => {
    const { venue, title, cards, format, paperName, captureCard } = codeExport;
    const logoDataUrl = await dispatch(loadLogo());
    const onlyCard = cards.length === 1 ? cards[0] : undefined;
    if (format === "pdf") {
      const html = renderCardSheets({
        ...codeExport,
        design: selectCardDesign(getState()),
        logoDataUrl,
      });
      await documents.shareFile(
        title,
        "pdf",
        await documents.printPdf(html, PAPER_SIZES[paperName]),
      );
    } else if (onlyCard) {
      await documents.shareFile(title, format, await captureCard(onlyCard, format));
    } else {
      await documents.shareFile(title, "zip", await archiveImages(codeExport, format));
    }
    dispatch(setupFinished(venue.id));
  };
}
