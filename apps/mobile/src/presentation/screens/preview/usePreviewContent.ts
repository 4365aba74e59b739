import type { MenuSnapshot } from "@cloche/domain";
import { useMemo, useState } from "react";
import { useServices } from "@/application/services/useServices";
import { useAppSelector } from "@/application/store/hooks";
import { createTaskQueue } from "@/application/store/task-queue";
import { selectUploads } from "@/application/uploads";
import { applyDraft, type PendingPhoto, type PreviewDraft } from "./preview.rules";

interface PreviewContent {
  snapshot: MenuSnapshot;
  /** Resolves with the phone's copy of an image of `snapshot` as a data URL, or with `null`. */
  readImage: (url: string) => Promise<string | null>;
}

/** Adds the queued photos, then `draft`, to `savedSnapshot`. */
export function usePreviewContent(
  savedSnapshot: MenuSnapshot,
  draft: PreviewDraft,
): PreviewContent {
  const { fileStorage, photos } = useServices();
  const uploads = useAppSelector(selectUploads);
  // A decoded photo takes about 12 MB, so local files are read one at a time.
  const [enqueueRead] = useState(createTaskQueue);

  const queuedPhotos = useMemo(
    () =>
      uploads
        .filter(({ failure }) => !failure)
        .map(({ fileName, format, target }): PendingPhoto => ({
          uri: fileStorage.getUri(fileName),
          format,
          target,
        })),
    [uploads, fileStorage],
  );
  const snapshot = useMemo(
    () => applyDraft(applyDraft(savedSnapshot, { photos: queuedPhotos }), draft),
    [savedSnapshot, queuedPhotos, draft],
  );

  async function readImage(url: string): Promise<string | null> {
    const pendingPhoto = [...queuedPhotos, ...draft.photos].find(({ uri }) => uri === url);
    // Only a product photo's thumbnail is cached.
    const cachedUrl = snapshot.media.find((media) => media.url === url)?.thumbUrl ?? url;
    try {
      return pendingPhoto
        ? await enqueueRead(() => photos.readLocalImage(pendingPhoto))
        : await photos.readCachedImage(cachedUrl);
    } catch {
      // A finished upload or the system's cache eviction may have deleted the file.
      return null;
    }
  }

  return { snapshot, readImage };
}
