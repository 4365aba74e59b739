import type { AppListener, RootState } from "@/application/store/store.types";

/** Resolves when `predicate` holds, which may be at once. Rejects when `listener` is cancelled. */
export async function waitUntil(
  listener: AppListener,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  while (!predicate(listener.getState())) {
    await listener.condition((_action, state) => predicate(state));
  }
}
