export type { FailedMutation, Mutation, MutationType } from "./mutation.types";
export {
  selectFailedMutations,
  selectIsAvailabilityUnsent,
  selectUnsentCount,
} from "./outbox.selectors";
export { discardMutation, flushOutbox, retryAllMutations, retryMutation } from "./outbox.thunks";
