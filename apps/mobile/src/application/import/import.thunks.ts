import {
  IMPORT_LIMITS,
  importApi,
  type ImportConfirmation,
  type ImportDraft,
  type Menu,
} from "@cloche/domain";
import { callApi } from "@/application/api";
import { flushOutbox } from "@/application/outbox";
import type { AppThunk } from "@/application/store/store";
import { refreshSnapshot } from "@/application/sync";
import type { PickedDocument } from "@/domain/device/document-service.interface";

/** Outlasts the server's own limits: a fetch over HTTPS, one over HTTP, and the parse. */
const TIMEOUT_MS = 2 * IMPORT_LIMITS.fetchTimeoutMs + IMPORT_LIMITS.parseTimeoutMs + 10_000;

export function readLinkDraft(url: string): AppThunk<Promise<ImportDraft>> {
  return callApi(importApi.readLink, { body: { url } }, { timeoutMs: TIMEOUT_MS });
}

export function readFileDraft(
  { uri, mimeType }: PickedDocument,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<ImportDraft>> {
  return callApi(
    importApi.readFile,
    {},
    { timeoutMs: TIMEOUT_MS, file: { fileUri: uri, mimeType, onProgress } },
  );
}

/** Resolves once the imported records are on this device. It is safe to repeat after a failure. */
export function confirmImport(body: ImportConfirmation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(flushOutbox());
    await dispatch(callApi(importApi.confirmImport, { body }, { timeoutMs: TIMEOUT_MS }));
    await dispatch(refreshSnapshot());
  };
}

export function shareMenuCsv({ id, name }: Pick<Menu, "id" | "name">): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { documents }) => {
    await dispatch(flushOutbox());
    const { csv } = await dispatch(
      callApi(importApi.exportCsv, { params: { id } }, { timeoutMs: TIMEOUT_MS }),
    );
    await documents.shareFile(name, "csv", csv);
  };
}
