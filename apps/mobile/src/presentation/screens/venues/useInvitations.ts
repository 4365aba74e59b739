import type { Invitation } from "@cloche/domain";
import { useIsFocused } from "@react-navigation/native";
import { useListInvitationsQuery } from "@/application/team";

const POLL_INTERVAL_MS = 10_000;

/** The user's open invitations, kept current while the screen is visible. */
export function useInvitations(): { invitations: Invitation[]; isLoading: boolean } {
  const isFocused = useIsFocused();
  const { data, error } = useListInvitationsQuery(undefined, {
    pollingInterval: isFocused ? POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  // The query's own `isLoading` turns true again at each retry after a failure.
  return { invitations: data ?? [], isLoading: !data && !error };
}
