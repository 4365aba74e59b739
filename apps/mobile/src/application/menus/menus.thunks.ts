import { menuApi, type MenuPatch } from "@cloche/domain";
import { sendRequest } from "@/application/api/api.thunks";
import { entryQueued } from "@/application/outbox/outbox.slice";
import {
  createEntry,
  createQueueItem,
  enqueueMutation,
  flushOutbox,
  saveQueues,
} from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import { enqueueDeletion } from "@/application/uploads/deletion.thunks";
import { selectMenuById } from "./menus.selectors";

/** Creates the menu `id` from `{ name }`, or changes the fields of `patch`. */
export function saveMenu(id: string, patch: Omit<MenuPatch, "published">): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const isCreation = selectMenuById(getState(), id) === undefined;
    return dispatch(enqueueMutation({ type: "putMenu", params: { id }, body: patch, isCreation }));
  };
}

/** The menu's tables then open `replacementMenuId`, or else the venue's page. */
export function deleteMenu(id: string, replacementMenuId?: string): AppThunk<Promise<void>> {
  return enqueueDeletion({ type: "deleteMenu", params: { id }, query: { replacementMenuId } });
}

export function duplicateMenu(
  sourceId: string,
  copy: { id: string; name: string },
): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "duplicateMenu", params: { id: sourceId }, body: copy });
}

export function reorderMenus(ids: string[]): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "reorderMenus", body: { ids } });
}

/**
 * Sends the outbox, then publishes or unpublishes. It needs a connection and is never queued.
 * @throws RequestError
 */
export function setMenuPublished(id: string, published: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const item = dispatch(createQueueItem());
    const request = { params: { id }, body: { published } };
    await dispatch(flushOutbox());
    const { venueRevision } = await dispatch(sendRequest(menuApi.putMenu, request));
    // An acknowledged entry shows the result without downloading the menu again.
    const entry = dispatch(createEntry(item, { type: "putMenu", ...request }));
    dispatch(entryQueued({ ...entry, status: "acknowledged", venueRevision }));
    await dispatch(saveQueues());
  };
}
