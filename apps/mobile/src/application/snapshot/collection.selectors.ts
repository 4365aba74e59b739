import { createSelector } from "@reduxjs/toolkit";
import { resolveChildren } from "./collection.queries";
import type { Collection, CollectionName, Records, VenueData } from "./collection.types";

/** Creates a selector of one parent's records, memoised on the collection `name`. */
export function createChildrenSelector<Name extends CollectionName>(
  name: Name,
): (data: VenueData, parentId: string) => Records[Name][] {
  return createSelector(
    [
      (data: VenueData): Collection<Records[Name]> => data.snapshot[name],
      (data: VenueData): Collection<Records[Name] | null> => data.overlay[name],
      (_data: VenueData, parentId: string): string => parentId,
    ],
    resolveChildren<Records[Name]>,
  );
}
