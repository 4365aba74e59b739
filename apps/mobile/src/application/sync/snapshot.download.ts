import {
  hasPermission,
  menuApi,
  tableApi,
  type MenuSnapshot,
  type UserVenue,
} from "@cloche/domain";
import { callApi, sendRequest } from "@/application/api/api.thunks";
import { buildMenuSnapshot } from "@/application/snapshot/collection.queries";
import { EMPTY_OVERLAY } from "@/application/snapshot/overlay.operations";
import type { VenueSnapshot } from "@/application/store/actions";
import type { AppThunk } from "@/application/store/store.types";
import { RequestError } from "@/domain/api/request.error";

/** A menu of 2,000 products in 33 languages is 16 MB before compression. */
const MENU_TIMEOUT_MS = 120_000;

interface MenuDownload {
  snapshot: MenuSnapshot;
  etag: string | undefined;
}

/** Resolves with `undefined` for a menu that was deleted after it was listed. */
function downloadMenu(venueId: string, id: string): AppThunk<Promise<MenuDownload | undefined>> {
  return async (dispatch, getState) => {
    const cache = getState().snapshot;
    const etag = cache.version?.etagsByMenuId[id];
    try {
      const options = { venueId, etag, timeoutMs: MENU_TIMEOUT_MS };
      const response = await dispatch(sendRequest(menuApi.getMenu, { params: { id } }, options));
      return { snapshot: response.data, etag: response.etag };
    } catch (error) {
      const status = error instanceof RequestError ? error.status : undefined;
      if (status === 404 || status === 410) return undefined;
      if (status !== 304) throw error;
      const snapshot = buildMenuSnapshot({ snapshot: cache, overlay: EMPTY_OVERLAY }, id);
      return snapshot && { snapshot, etag };
    }
  };
}

/** Reads all of `venue`'s records. Unchanged menus come from the cache. */
export function downloadSnapshot(
  venue: UserVenue,
  includedEntryIds: string[],
): AppThunk<Promise<VenueSnapshot>> {
  return async (dispatch) => {
    const { id: venueId, role, revision } = venue;
    const [{ menus }, { tables }] = await Promise.all([
      dispatch(callApi(menuApi.listMenus, {}, { venueId })),
      hasPermission(role, tableApi.listTables.access)
        ? dispatch(callApi(tableApi.listTables, {}, { venueId }))
        : { tables: [] },
    ]);
    const results = await Promise.all(menus.map(({ id }) => dispatch(downloadMenu(venueId, id))));
    const downloads = results.filter((download) => download !== undefined);
    const etagsByMenuId = Object.fromEntries(
      downloads.map(({ snapshot, etag }) => [snapshot.menu.id, etag]),
    );
    return {
      version: { venueId, role, revision, etagsByMenuId, includedEntryIds },
      menus: downloads.map(({ snapshot }) => snapshot),
      tables,
    };
  };
}
