import type { Design } from "@cloche/domain";
import { findRecord } from "@/application/snapshot/collection.queries";
import type { RootState } from "@/application/store/store.types";

export function selectDesignById(state: RootState, designId: string): Design | undefined {
  return findRecord(state, "designs", designId);
}
