import { createSelector } from "@reduxjs/toolkit";
import { selectUserId } from "@/application/session/session.selectors";
import type { RootState } from "@/application/store/store.types";
import type { FailedMutation, Mutation, OutboxEntry } from "./mutation.types";

const NO_FAILED_MUTATIONS: FailedMutation[] = [];

const selectUserEntries = createSelector(
  [(state: RootState): OutboxEntry[] => state.outbox, selectUserId],
  (entries, userId) => entries.filter((entry) => entry.userId === userId),
);

/** The user's unsent entries for all of their venues, in sending order. */
export const selectPendingEntries = createSelector([selectUserEntries], (entries) =>
  entries.filter(({ status }) => status === "pending"),
);

/** The "Couldn't sync" list. */
export const selectFailedMutations = createSelector([selectUserEntries], (entries) => {
  const failed = entries.filter((entry): entry is FailedMutation => entry.status === "failed");
  return failed.length > 0 ? failed : NO_FAILED_MUTATIONS;
});

/** Counts the user's mutations, photos and captures that are waiting to be sent. */
export function selectUnsentCount(state: RootState): number {
  const userId = selectUserId(state);
  const transfers = [...state.uploads, ...state.captures].filter(
    (item) => item.userId === userId && !item.failure,
  );
  return selectPendingEntries(state).length + transfers.length;
}

function listAvailabilityChanges(mutation: Mutation): string[] {
  if (mutation.type === "setAvailability" || mutation.type === "putProduct") {
    return mutation.body.soldOut === undefined ? [] : [mutation.params.id];
  }
  if (mutation.type !== "applyBulkAction") return [];
  const { action, productIds } = mutation.body;
  return action.type === "update" && action.patch.soldOut !== undefined ? productIds : [];
}

const selectUnsentAvailabilityIds = createSelector(
  [selectPendingEntries],
  (entries) => new Set(entries.flatMap(({ mutation }) => listAvailabilityChanges(mutation))),
);

/** Whether the server has yet to receive a change of the product's `soldOut`. */
export function selectIsAvailabilityUnsent(state: RootState, productId: string): boolean {
  return selectUnsentAvailabilityIds(state).has(productId);
}
