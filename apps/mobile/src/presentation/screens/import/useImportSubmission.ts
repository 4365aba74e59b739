import type { ImportConfirmation } from "@cloche/domain";
import { useState } from "react";
import { confirmImport } from "@/application/import";
import { useAppDispatch } from "@/application/store/hooks";
import { isRequestFailure } from "@/domain/api/request.error";
import { useAsyncAction } from "@/presentation/hooks";
import type { AsyncAction } from "@/presentation/hooks/useAsyncAction";

interface ImportRequest {
  confirmation: ImportConfirmation;
  productCount: number;
}

interface ImportSubmission extends AsyncAction<[ImportRequest]> {
  /**
   * A failed request that the server may have written. It must be repeated unchanged, because the
   * server would ignore later edits under the same ID.
   */
  unansweredRequest: ImportRequest | null;
}

/** A timeout or a proxy's error does not say whether the server committed the request. */
function isOutcomeUnknown(error: unknown): boolean {
  return isRequestFailure(error) && (error.status === 0 || error.status > 500);
}

export function useImportSubmission(
  onImported: (request: ImportRequest) => void,
): ImportSubmission {
  const dispatch = useAppDispatch();
  const [unansweredRequest, setUnansweredRequest] = useState<ImportRequest | null>(null);

  const submission = useAsyncAction(async (request: ImportRequest) => {
    try {
      await dispatch(confirmImport(request.confirmation));
    } catch (error) {
      setUnansweredRequest(isOutcomeUnknown(error) ? request : null);
      throw error;
    }
    onImported(request);
  });

  return { ...submission, unansweredRequest };
}
