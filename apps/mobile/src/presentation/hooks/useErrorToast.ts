import { useCallback } from "react";
import { useToast } from "@/presentation/components/feedback/ToastProvider";
import { getErrorMessage } from "@/presentation/text/error.text";

/** Returns a rejection handler that displays the error in the user's words. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback((error: unknown) => showToast(getErrorMessage(error)), [showToast]);
}
