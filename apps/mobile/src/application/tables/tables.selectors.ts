import { createSelector } from "@reduxjs/toolkit";
import { selectCurrentVenueId } from "@/application/session/session.selectors";
import { findRecord } from "@/application/snapshot/collection.queries";
import { createChildrenSelector } from "@/application/snapshot/collection.selectors";
import type { LocalTable } from "@/application/snapshot/collection.types";
import type { RootState } from "@/application/store/store.types";
import { sortByLabel } from "@/domain/tables/table-label.rules";

const selectVenueTables = createChildrenSelector("tables");

/** In the server's order, followed by unsent tables. Empty for staff. */
export function selectTables(state: RootState): LocalTable[] {
  return selectVenueTables(state, selectCurrentVenueId(state));
}

export const selectSortedTables = createSelector([selectTables], (tables) => sortByLabel(tables));

export function selectTableById(state: RootState, tableId: string): LocalTable | undefined {
  return findRecord(state, "tables", tableId);
}

export function selectMenuTableCount(state: RootState, menuId: string): number {
  return selectTables(state).filter((table) => table.menuId === menuId).length;
}
