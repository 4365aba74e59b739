import type { DocumentService, PickedDocument } from "@/domain/device/document-service.interface";

export class FakeDocumentService implements DocumentService {
  /** Each pick takes the first of these. With none left, the picker is cancelled. */
  readonly pickedDocuments: PickedDocument[] = [];
  readonly sharedFiles: { baseName: string; text: string }[] = [];

  pickMenuFile(): Promise<PickedDocument | null> {
    return Promise.resolve(this.pickedDocuments.shift() ?? null);
  }

  shareCsv(baseName: string, text: string): Promise<void> {
    this.sharedFiles.push({ baseName, text });
    return Promise.resolve();
  }
}
