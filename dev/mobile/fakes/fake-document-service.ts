import type {
  DocumentService,
  PickedDocument,
  SharedFileType,
} from "@/domain/device/document-service.interface";

export class FakeDocumentService implements DocumentService {
  /** Each pick takes the first of these. With none left, the picker is cancelled. */
  readonly pickedDocuments: PickedDocument[] = [];
  readonly sharedFiles: {
    title: string;
    fileType: SharedFileType;
    content: Uint8Array | string;
  }[] = [];
  readonly printedHtml: string[] = [];

  shareFile(title: string, fileType: SharedFileType, content: Uint8Array | string): Promise<void> {
    this.sharedFiles.push({ title, fileType, content });
    return Promise.resolve();
  }

  printPdf(html: string): Promise<Uint8Array> {
    this.printedHtml.push(html);
    return Promise.resolve(new Uint8Array());
  }

  captureView(): Promise<Uint8Array> {
    return Promise.resolve(new Uint8Array());
  }

  pickMenuFile(): Promise<PickedDocument | null> {
    return Promise.resolve(this.pickedDocuments.shift() ?? null);
  }
}
