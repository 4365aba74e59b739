import { useServices } from "@/application/services/useServices";
import { useAppSelector } from "@/application/store/hooks";
import { selectUploadByTarget, type ImageChange, type UploadTarget } from "@/application/uploads";

/** Returns the newest image of `target`: the unsaved `change`, a queued photo, or `savedUrl`. */
export function useImageUri(
  target: UploadTarget,
  savedUrl: string | null,
  change?: ImageChange,
): string | null {
  const { fileStorage } = useServices();
  const upload = useAppSelector((state) => selectUploadByTarget(state, target));
  if (change !== undefined) return change?.uri ?? null;
  return upload ? fileStorage.getUri(upload.fileName) : savedUrl;
}
