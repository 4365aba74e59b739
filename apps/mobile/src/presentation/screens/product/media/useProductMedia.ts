import { useState } from "react";
import {
  deleteMediaSlot,
  reorderMedia,
  selectMediaSlots,
  selectProductMedia,
  type MediaSlot,
} from "@/application/media";
import { useServices } from "@/application/services/useServices";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { enqueuePhoto } from "@/application/uploads";
import type { LocalPhoto } from "@/domain/device/photo-service.interface";
import { moveToIndex } from "@/presentation/screens/menus/move.actions";

/** A photo chosen for a product that has not been saved yet. */
interface DraftSlot {
  kind: "draft";
  id: string;
  photo: LocalPhoto;
}

export type EditorSlot = MediaSlot | DraftSlot;

export interface ProductMedia {
  slots: EditorSlot[];
  /** The leading slots that can be reordered. Those still being sent follow them. */
  movableIds: string[];
  hasDrafts: boolean;
  addPhoto: (photo: LocalPhoto) => Promise<void>;
  moveSlot: (slotId: string, index: number) => Promise<void>;
  removeSlot: (slot: EditorSlot) => Promise<void>;
  enqueueDrafts: (savedProductId: string) => Promise<void>;
}

/** Changes to a saved product's media are queued at once. Without `productId`, photos are drafts. */
export function useProductMedia(productId: string | undefined): ProductMedia {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const [drafts, setDrafts] = useState<DraftSlot[]>([]);
  const savedSlots = useAppSelector((state) => selectMediaSlots(state, productId ?? ""));
  const storedMedia = useAppSelector((state) => selectProductMedia(state, productId ?? ""));
  const movableIds = (productId ? storedMedia : drafts).map(({ id }) => id);

  function removeDraft(id: string): void {
    setDrafts((current) => current.filter((draft) => draft.id !== id));
  }

  async function addPhoto(photo: LocalPhoto): Promise<void> {
    if (productId) return dispatch(enqueuePhoto(photo, { type: "product", id: productId }));
    const draft: DraftSlot = { kind: "draft", id: createId(), photo };
    setDrafts((current) => [...current, draft]);
  }

  async function moveSlot(slotId: string, index: number): Promise<void> {
    const ids = moveToIndex(movableIds, slotId, index);
    if (productId) await dispatch(reorderMedia(productId, ids));
    else setDrafts(ids.flatMap((id) => drafts.filter((draft) => draft.id === id)));
  }

  async function removeSlot(slot: EditorSlot): Promise<void> {
    if (slot.kind === "draft") removeDraft(slot.id);
    else await dispatch(deleteMediaSlot(slot));
  }

  async function enqueueDrafts(savedProductId: string): Promise<void> {
    for (const { id, photo } of drafts) {
      await dispatch(enqueuePhoto(photo, { type: "product", id: savedProductId }));
      removeDraft(id);
    }
  }

  return {
    slots: [...savedSlots, ...drafts],
    movableIds,
    hasDrafts: drafts.length > 0,
    addPhoto,
    moveSlot,
    removeSlot,
    enqueueDrafts,
  };
}
