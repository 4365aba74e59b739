import type { UserVenue } from "@cloche/domain";
import type { OutboxEntry } from "@/application/outbox/mutation.types";
import { entriesRemoved } from "@/application/outbox/outbox.slice";
import { saveQueues } from "@/application/outbox/outbox.thunks";
import { refreshAccount } from "@/application/session/account.thunks";
import { selectServerVenue } from "@/application/session/session.selectors";
import { snapshotLoaded, type VenueSnapshot } from "@/application/store/actions";
import type { AppThunk, RootState } from "@/application/store/store.types";
import { RequestError } from "@/domain/api/request.error";
import { downloadSnapshot } from "./snapshot.download";
import { refreshFailed } from "./sync.slice";

/** Bounds the outbox file, which keeps acknowledged entries until the next snapshot. */
const MAX_ACKNOWLEDGED_COUNT = 50;

function listAcknowledgedEntries({ outbox }: RootState): OutboxEntry[] {
  return outbox.filter(({ status }) => status === "acknowledged");
}

/** False when this device made every write since the snapshot: the overlay already shows those. */
function isSnapshotStale(state: RootState, venue: UserVenue): boolean {
  const { version } = state.snapshot;
  if (version?.role !== venue.role) return true;
  const entries = listAcknowledgedEntries(state).filter(({ venueId }) => venueId === venue.id);
  const ownRevisions = entries.map(({ venueRevision = 0 }) => venueRevision);
  if (entries.length > MAX_ACKNOWLEDGED_COUNT) return true;
  if (ownRevisions.some((revision) => revision <= version.revision)) return true;
  const ownWriteCount = new Set(ownRevisions.filter((revision) => revision <= venue.revision)).size;
  return venue.revision - version.revision !== ownWriteCount;
}

function listDisplayedImageUrls({ menus }: VenueSnapshot): string[] {
  return menus
    .flatMap(({ design, campaigns, media }) => [
      design.logoUrl,
      design.coverUrl,
      design.darkBgUrl,
      ...campaigns.map(({ imageUrl }) => imageUrl),
      ...media.map(({ thumbUrl }) => thumbUrl),
    ])
    .filter((url) => url !== null);
}

function storeSnapshot(snapshot: VenueSnapshot): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushCache, photos, crashReporter }) => {
    dispatch(snapshotLoaded(snapshot));
    // Every image, because an earlier prefetch may have been interrupted.
    photos.prefetchImages(listDisplayedImageUrls(snapshot)).catch((error: unknown) => {
      crashReporter.reportError(error);
    });

    // An acknowledged entry leaves the outbox only after the snapshot that contains it is on disk.
    await flushCache();
    const { includedEntryIds } = snapshot.version;
    if (includedEntryIds.length === 0) return;
    dispatch(entriesRemoved(includedEntryIds));
    await dispatch(saveQueues());
  };
}

function runRefresh(shouldDownload: typeof isSnapshotStale): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { sessionId } = getState().session;
    const includedEntryIds = listAcknowledgedEntries(getState()).map(({ id }) => id);
    await dispatch(refreshAccount());
    const venue = selectServerVenue(getState());
    if (sessionId === null || !venue || !shouldDownload(getState(), venue)) return;

    const snapshot = await dispatch(downloadSnapshot(venue, includedEntryIds));
    const { session } = getState();
    if (session.sessionId !== sessionId || session.currentVenueId !== venue.id) return;
    await dispatch(storeSnapshot(snapshot));
  };
}

function queueRefresh(shouldDownload: typeof isSnapshotStale): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { refreshQueue }) => {
    try {
      await refreshQueue(() => dispatch(runRefresh(shouldDownload)));
    } catch (error) {
      if (error instanceof RequestError) dispatch(refreshFailed(error.toFailure()));
      throw error;
    }
  };
}

/**
 * Reloads the account and the current venue's records.
 * @throws RequestError
 */
export function refreshSnapshot(): AppThunk<Promise<void>> {
  return queueRefresh(() => true);
}

/** The light poll: one small request, and a download only after someone else's write. */
export function refreshSnapshotIfStale(): AppThunk<Promise<void>> {
  return queueRefresh(isSnapshotStale);
}
