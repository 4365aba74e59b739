import { selectFailedMutations, selectUnsentCount } from "@/application/outbox";
import { signOut } from "@/application/session";
import { useAppStore } from "@/application/store/hooks";
import { confirmAction } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";
import { formatCount } from "@/presentation/text/count.text";

/** Returns a function that signs out, after asking if changes have not reached the server. */
export function useSignOut(): (options?: { everywhere?: boolean }) => Promise<void> {
  const store = useAppStore();
  const dispatchWithToast = useDispatchWithToast();
  return async (options) => {
    const state = store.getState();
    const unsentCount = selectUnsentCount(state) + selectFailedMutations(state).length;
    const isConfirmed =
      unsentCount === 0 ||
      (await confirmAction({
        title: `Sign out with ${formatCount(unsentCount, "unsent change")}?`,
        message:
          "Unsent changes stay on this phone. Guests and your team won't see them until you sign in here again.",
        confirmLabel: "Sign out",
        isDestructive: true,
      }));
    if (isConfirmed) await dispatchWithToast(signOut(options));
  };
}
