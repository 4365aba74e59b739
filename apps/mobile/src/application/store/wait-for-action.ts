import { addListener, type UnknownAction } from "@reduxjs/toolkit";
import type { AppThunk } from "./store.types";

/** Resolves with the next action that satisfies `predicate`, after its reducers have run. */
export function waitForAction(
  predicate: (action: UnknownAction) => boolean,
): AppThunk<Promise<UnknownAction>> {
  return (dispatch) =>
    new Promise((resolve) => {
      dispatch(
        addListener({
          predicate,
          effect(action, listener) {
            listener.unsubscribe();
            resolve(action);
          },
        }),
      );
    });
}
