import {
  accountApi,
  type PasswordChange,
  type UserPatch,
  type VenueDecision,
} from "@cloche/domain";
import { callApi } from "@/application/api";
import { discardCapture } from "@/application/jobs";
import { entriesRemoved } from "@/application/outbox/outbox.slice";
import { saveQueues } from "@/application/outbox/outbox.thunks";
import { refreshAccount, selectUser, signOut } from "@/application/session";
import type { AppThunk } from "@/application/store/store.types";
import { discardUpload } from "@/application/uploads";

export function updateUser(body: UserPatch): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(accountApi.updateUser, { body }));
    await dispatch(refreshAccount());
  };
}

export function changePassword(body: PasswordChange): AppThunk<Promise<void>> {
  return callApi(accountApi.changePassword, { body });
}

/** Removes what a sign-out keeps for the user's return: unsent mutations, photos and captures. */
function discardQueuedItems(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { outboxFile }) => {
    const { outbox, uploads, captures } = getState();
    const listOwnIds = (items: { id: string; userId: string }[]): string[] =>
      items.filter((item) => item.userId === userId).map(({ id }) => id);
    dispatch(entriesRemoved(listOwnIds(outbox)));
    await dispatch(saveQueues());
    for (const id of listOwnIds(uploads)) await dispatch(discardUpload(id));
    for (const id of listOwnIds(captures)) await dispatch(discardCapture(id));
    await outboxFile.deletePreviousFiles();
  };
}

export function deleteAccount(decisions: VenueDecision[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    await dispatch(callApi(accountApi.deleteAccount, { body: { decisions } }));
    await dispatch(signOut());
    if (user) await dispatch(discardQueuedItems(user.id));
  };
}
