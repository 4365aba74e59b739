import type { Menu, MenuSnapshot } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { selectCurrentVenueId } from "@/application/session/session.selectors";
import {
  buildMenuSnapshot,
  findRecord,
  listChildIds,
} from "@/application/snapshot/collection.queries";
import { createChildrenSelector } from "@/application/snapshot/collection.selectors";
import type { RootState } from "@/application/store/store.types";

const selectVenueMenus = createChildrenSelector("menus");

export function selectMenus(state: RootState): Menu[] {
  return selectVenueMenus(state, selectCurrentVenueId(state));
}

export function selectMenuIds(state: RootState): string[] {
  return listChildIds(state, "menus", selectCurrentVenueId(state));
}

export function selectMenuById(state: RootState, menuId: string): Menu | undefined {
  return findRecord(state, "menus", menuId);
}

/** A menu with all of its records, unsent edits included. Each edit recomputes it in linear time. */
export const selectMenuSnapshot = createSelector(
  [
    (state: RootState) => state.snapshot,
    (state: RootState) => state.overlay,
    (_state: RootState, menuId: string) => menuId,
  ],
  (snapshot, overlay, menuId): MenuSnapshot | undefined =>
    buildMenuSnapshot({ snapshot, overlay }, menuId),
);
