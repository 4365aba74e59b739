import { discardCapture } from "@/application/jobs/captures.thunks";
import type { Mutation } from "@/application/outbox/mutation.types";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import { findRecord } from "@/application/snapshot/collection.queries";
import type { AppThunk } from "@/application/store/store.types";
import type { UploadTarget } from "./upload.types";
import { discardUpload } from "./uploads.thunks";

const COLLECTION_BY_TARGET_TYPE = {
  product: "products",
  campaign: "campaigns",
  design: "designs",
} as const;

/** Queues a deleting `mutation`, and discards the queued photos of the records that go with it. */
export function enqueueDeletion(mutation: Mutation): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stateBefore = getState();
    const write = dispatch(enqueueMutation(mutation));
    const stateAfter = getState();
    await write;

    function isDeleted({ type, id }: UploadTarget): boolean {
      const name = COLLECTION_BY_TARGET_TYPE[type];
      return Boolean(findRecord(stateBefore, name, id)) && !findRecord(stateAfter, name, id);
    }
    for (const { id, target } of stateAfter.uploads) {
      if (isDeleted(target)) await dispatch(discardUpload(id));
    }
    for (const { id, productId } of stateAfter.captures) {
      if (isDeleted({ type: "product", id: productId })) await dispatch(discardCapture(id));
    }
  };
}
