import { ROLE_NAMES } from "@cloche/domain";
import { useEffect, useRef } from "react";
import { selectCurrentVenue, selectSessionId, selectVenues } from "@/application/session";
import { useAppSelector, useAppStore } from "@/application/store/hooks";
import { useToast } from "@/presentation/components";

/** Explains why screens closed, when the user loses the current venue or gets another role. */
export function useMembershipToasts(): void {
  const store = useAppStore();
  const showToast = useToast();
  const sessionId = useAppSelector(selectSessionId);
  const venue = useAppSelector(selectCurrentVenue);
  const previousRef = useRef({ sessionId, venue });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { sessionId, venue };
    if (sessionId === null || sessionId !== previous.sessionId || !previous.venue) return;
    const { id, name, role: previousRole } = previous.venue;
    const role = selectVenues(store.getState()).find((other) => other.id === id)?.role;
    if (!role) showToast(`You no longer have access to ${name}.`);
    else if (role !== previousRole) showToast(`Your role at ${name} is now ${ROLE_NAMES[role]}.`);
  }, [store, showToast, sessionId, venue]);
}
