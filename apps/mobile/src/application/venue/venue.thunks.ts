import type { VenuePatch } from "@cloche/domain";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";

export function saveVenue(patch: VenuePatch): AppThunk<Promise<void>> {
  return enqueueMutation({ type: "updateVenue", body: patch });
}
