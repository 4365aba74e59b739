import type { ImportDraft } from "@cloche/domain";
import { useEffect, useRef, useState } from "react";
import { readFileDraft, readLinkDraft } from "@/application/import";
import { useServices } from "@/application/services/useServices";
import { useAppDispatch } from "@/application/store/hooks";
import { getFailureText, type FailureText, type SourceKind } from "./import-failure.text";

export type DraftReaderState =
  | { status: "idle" | "reading" }
  | { status: "uploading"; progress: number }
  | { status: "failed"; failure: FailureText };

export interface DraftReader {
  state: DraftReaderState;
  /** These resolve to `null` after a failure or cancellation, and never reject. */
  readLink: (url: string) => Promise<ImportDraft | null>;
  pickAndReadFile: () => Promise<ImportDraft | null>;
  cancelRead: () => void;
}

export function useDraftReader(): DraftReader {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const [state, setState] = useState<DraftReaderState>({ status: "idle" });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runRead(
    sourceKind: SourceKind,
    readDraft: (reportState: (state: DraftReaderState) => void) => Promise<ImportDraft | null>,
  ): Promise<ImportDraft | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function reportState(nextState: DraftReaderState): void {
      if (!signal.aborted) setState(nextState);
    }

    try {
      const draft = await readDraft(reportState);
      reportState({ status: "idle" });
      return signal.aborted ? null : draft;
    } catch (error) {
      reportState({ status: "failed", failure: getFailureText(error, sourceKind) });
      return null;
    }
  }

  return {
    state,
    readLink: (url) =>
      runRead("link", (reportState) => {
        reportState({ status: "reading" });
        return dispatch(readLinkDraft(url));
      }),
    pickAndReadFile: () =>
      runRead("file", async (reportState) => {
        const file = await documents.pickMenuFile();
        if (!file) return null;
        const reportProgress = (progress: number): void =>
          reportState(progress < 1 ? { status: "uploading", progress } : { status: "reading" });
        reportProgress(0);
        return dispatch(readFileDraft(file, reportProgress));
      }),
    cancelRead() {
      controllerRef.current?.abort();
      setState({ status: "idle" });
    },
  };
}
