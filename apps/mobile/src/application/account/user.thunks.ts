import {
  accountApi,
  type PasswordChange,
  type UserPatch,
  type VenueDecision,
} from "@cloche/domain";
import { callApi } from "@/application/api";
import { refreshAccount, signOut } from "@/application/session";
import type { AppThunk } from "@/application/store/store.types";

export function updateUser(body: UserPatch): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(accountApi.updateUser, { body }));
    await dispatch(refreshAccount());
  };
}

export function changePassword(body: PasswordChange): AppThunk<Promise<void>> {
  return callApi(accountApi.changePassword, { body });
}

export function deleteAccount(decisions: VenueDecision[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(accountApi.deleteAccount, { body: { decisions } }));
    await dispatch(signOut());
  };
}
