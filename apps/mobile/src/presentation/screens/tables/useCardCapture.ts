import type { CodeCard } from "@cloche/guest-menu/table-cards";
import { useEffect, useRef, useState, type RefObject } from "react";
import type { View } from "react-native";
import { useServices } from "@/application/services/useServices";
import type { CardCapturer } from "@/application/tables";

interface DrawRequest {
  card: CodeCard;
  onDrawn: () => void;
}

interface CardCapture {
  viewRef: RefObject<View | null>;
  /** While set, the view of `viewRef` must display this card. */
  capturedCard: CodeCard | undefined;
  captureCard: CardCapturer;
  finishCapture: () => void;
}

/** Captures cards one after another through a single view. Unmounting stops a running export. */
export function useCardCapture(): CardCapture {
  const { documents } = useServices();
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<DrawRequest>();

  useEffect(() => {
    if (!request) return;
    // The native view is updated in the frame after React's commit.
    const frameId = requestAnimationFrame(request.onDrawn);
    return () => cancelAnimationFrame(frameId);
  }, [request]);

  const captureCard: CardCapturer = async (card, fileType) => {
    await new Promise<void>((resolve) => setRequest({ card, onDrawn: () => resolve() }));
    return documents.captureView(viewRef, fileType);
  };

  return {
    viewRef,
    capturedCard: request?.card,
    captureCard,
    finishCapture: () => setRequest(undefined),
  };
}
