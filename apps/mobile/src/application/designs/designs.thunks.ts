import type { DesignPatch } from "@cloche/domain";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";

export function saveDesign(id: string, patch: DesignPatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "updateDesign", params: { id }, body: patch });
}

export function applyDesignToAllMenus(id: string): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "applyDesignToAllMenus", params: { id } });
}
