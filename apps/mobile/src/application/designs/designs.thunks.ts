import type { DesignPatch } from "@cloche/domain";
import { selectMenus } from "@/application/menus/menus.selectors";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import type { DesignImageField, ImageChange } from "@/application/uploads/upload.types";
import { selectUploads } from "@/application/uploads/uploads.selectors";
import { uploadTargetCopied } from "@/application/uploads/uploads.slice";
import { applyImageChange, discardUpload } from "@/application/uploads/uploads.thunks";

export const DESIGN_IMAGE_FIELDS: DesignImageField[] = ["logoUrl", "coverUrl", "darkBgUrl"];

export type DesignImageChanges = Partial<Record<DesignImageField, ImageChange>>;

export function saveDesign(id: string, patch: DesignPatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "updateDesign", params: { id }, body: patch });
}

export function createImageRemovalPatch(imageChanges: DesignImageChanges): DesignPatch {
  const removedFields = DESIGN_IMAGE_FIELDS.filter((field) => imageChanges[field] === null);
  return Object.fromEntries(removedFields.map((field) => [field, null]));
}

export function saveDesignChanges(
  id: string,
  settings: DesignPatch,
  imageChanges: DesignImageChanges,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const field of DESIGN_IMAGE_FIELDS) {
      await dispatch(applyImageChange({ type: "design", id, field }, imageChanges[field]));
    }
    const patch = { ...settings, ...createImageRemovalPatch(imageChanges) };
    if (Object.keys(patch).length > 0) await dispatch(saveDesign(id, patch));
  };
}

/** The design's queued images go to the other menus too, in place of their own queued ones. */
export function applyDesignToAllMenus(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const otherIds = selectMenus(getState())
      .map(({ designId }) => designId)
      .filter((designId) => designId !== id);
    const uploads = selectUploads(getState()).filter(({ target }) => target.type === "design");
    for (const upload of uploads.filter(({ target }) => target.id === id)) {
      dispatch(uploadTargetCopied({ id: upload.id, copyTargetIds: otherIds }));
    }
    for (const upload of uploads.filter(({ target }) => otherIds.includes(target.id))) {
      await dispatch(discardUpload(upload.id));
    }
    await dispatch(enqueueMutation({ type: "applyDesignToAllMenus", params: { id } }));
  };
}
