import { combineReducers, createSlice, isAnyOf, type Reducer } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import {
  snapshotDropped,
  snapshotLoaded,
  stateReset,
  type SnapshotVersion,
  type VenueSnapshot,
} from "@/application/store/actions";
import { getParentId } from "./collection.queries";
import type { Collection, CollectionName, Records, Snapshot } from "./collection.types";

interface SnapshotState extends Snapshot {
  /** `null` until a snapshot has loaded. */
  version: SnapshotVersion | null;
}

const isSnapshotCleared = isAnyOf(snapshotDropped, stateReset);

function buildCollection<Name extends CollectionName>(
  name: Name,
  records: Records[Name][],
): Collection<Records[Name]> {
  const collection: Collection<Records[Name]> = { byId: {}, idsByParent: {} };
  for (const record of records) {
    collection.byId[record.id] = record;
    (collection.idsByParent[getParentId(name, record)] ??= []).push(record.id);
  }
  return collection;
}

/** Unchanged records keep their identity across snapshots, so their rows do not re-render. */
function createCollectionReducer<Name extends CollectionName>(
  name: Name,
  listRecords: (snapshot: VenueSnapshot) => Records[Name][],
): Reducer<Collection<Records[Name]>> {
  const initialState = buildCollection(name, []);
  return (state = initialState, action) => {
    if (!snapshotLoaded.match(action)) return isSnapshotCleared(action) ? initialState : state;
    return copyWithStructuralSharing(state, buildCollection(name, listRecords(action.payload)));
  };
}

const versionSlice = createSlice({
  name: "snapshotVersion",
  initialState: null as SnapshotVersion | null,
  reducers: {},
  extraReducers(builder) {
    builder.addCase(snapshotLoaded, (_state, { payload }) => payload.version);
    builder.addMatcher(isSnapshotCleared, () => null);
  },
});

/** The server's records for the current venue. Local mutations never change them. */
export const snapshotReducer: Reducer<SnapshotState> = combineReducers({
  version: versionSlice.reducer,
  menus: createCollectionReducer("menus", ({ menus }) => menus.map(({ menu }) => menu)),
  designs: createCollectionReducer("designs", ({ menus }) => menus.map(({ design }) => design)),
  categories: createCollectionReducer("categories", ({ menus }) =>
    menus.flatMap(({ categories }) => categories),
  ),
  products: createCollectionReducer("products", ({ menus }) =>
    menus.flatMap(({ products }) => products),
  ),
  media: createCollectionReducer("media", ({ menus }) => menus.flatMap(({ media }) => media)),
  campaigns: createCollectionReducer("campaigns", ({ menus }) =>
    menus.flatMap(({ campaigns }) => campaigns),
  ),
  tables: createCollectionReducer("tables", ({ tables }) => tables),
});
