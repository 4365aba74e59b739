import type { Reservation } from "@cloche/domain";
import { type ReactElement, useEffect, useState } from "react";
import {
  invalidateReservationLists,
  useGetReservationSummaryQuery,
} from "@/application/reservations";
import { selectCurrentVenue, selectSessionStatus } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { NewRequestBanner } from "./NewRequestBanner";

const POLLING_OPTIONS = { pollingInterval: 10_000, skipPollingIfUnfocused: true };

interface AnnouncerProps {
  latestRequest: Reservation | null;
  timeZone: string;
}

/** Announces each request that is newer than all before it, but not the one that it mounts with. */
function Announcer({ latestRequest, timeZone }: AnnouncerProps): ReactElement | null {
  const [initialRequest] = useState(latestRequest);
  const [announcedRequest, setAnnouncedRequest] = useState<Reservation | null>(null);
  const knownCreatedAt = (announcedRequest ?? initialRequest)?.createdAt ?? "";
  if (latestRequest && latestRequest.createdAt > knownCreatedAt) setAnnouncedRequest(latestRequest);
  return (
    announcedRequest && (
      <NewRequestBanner key={announcedRequest.id} request={announcedRequest} timeZone={timeZone} />
    )
  );
}

function SummaryPoller({ timeZone }: { timeZone: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { currentData: summary } = useGetReservationSummaryQuery({}, POLLING_OPTIONS);

  // An unchanged response keeps the identity of `summary`.
  useEffect(() => {
    dispatch(invalidateReservationLists());
  }, [dispatch, summary]);

  return summary ? <Announcer latestRequest={summary.latestRequest} timeZone={timeZone} /> : null;
}

/** Keeps the pending count and the lists current while the app is in the foreground. */
export function ReservationWatcher(): ReactElement | null {
  const isSignedIn = useAppSelector(selectSessionStatus) === "signedIn";
  const venue = useAppSelector(selectCurrentVenue);
  return isSignedIn && venue ? <SummaryPoller key={venue.id} timeZone={venue.timeZone} /> : null;
}
