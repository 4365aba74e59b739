import type { VerificationProof, VerificationRequest } from "@cloche/domain";
import { startSession } from "@/application/session";
import type { AppThunk } from "@/application/store/store.types";

export function requestVerification(request: VerificationRequest): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { accounts }) => accounts.requestVerification(request);
}

export function signInWithProof(proof: VerificationProof): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { accounts }) => {
    await dispatch(startSession(await accounts.signInWithProof(proof)));
  };
}
