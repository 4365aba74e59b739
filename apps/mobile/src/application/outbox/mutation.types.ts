import {
  campaignApi,
  categoryApi,
  designApi,
  mediaApi,
  menuApi,
  productApi,
  tableApi,
  venueApi,
  type EndpointRequest,
  type ProductPatch,
} from "@cloche/domain";
import type { RequestFailure } from "@/domain/api/request.error";

/** The writes that work offline. The outbox file stores these keys, so they never change. */
export const MUTATION_ENDPOINTS = {
  updateVenue: venueApi.updateVenue,
  putMenu: menuApi.putMenu,
  deleteMenu: menuApi.deleteMenu,
  duplicateMenu: menuApi.duplicateMenu,
  reorderMenus: menuApi.reorderMenus,
  putCategory: categoryApi.putCategory,
  deleteCategory: categoryApi.deleteCategory,
  reorderCategories: categoryApi.reorderCategories,
  putProduct: productApi.putProduct,
  setAvailability: productApi.setAvailability,
  deleteProduct: productApi.deleteProduct,
  duplicateProduct: productApi.duplicateProduct,
  applyBulkAction: productApi.applyBulkAction,
  reorderProducts: productApi.reorderProducts,
  attachPhoto: mediaApi.attachPhoto,
  deleteMedia: mediaApi.deleteMedia,
  reorderMedia: mediaApi.reorderMedia,
  updateDesign: designApi.updateDesign,
  applyDesignToAllMenus: designApi.applyDesignToAllMenus,
  putCampaign: campaignApi.putCampaign,
  deleteCampaign: campaignApi.deleteCampaign,
  putTable: tableApi.putTable,
  createTables: tableApi.createTables,
  deleteTable: tableApi.deleteTable,
};

export type MutationType = keyof typeof MUTATION_ENDPOINTS;

/** Values that the overlay needs and the request does not carry. */
interface LocalValues {
  /** A rename has the body of a creation, and must not bring back a deleted menu. */
  putMenu: { isCreation?: boolean };
  attachPhoto: { thumbUrl: string };
  /** The new prices by product ID, so that a replay never applies a percentage twice. */
  applyBulkAction: { pricePatches?: Record<string, ProductPatch> };
}

/** An endpoint's name with its `params`, `query` and `body`. */
export type Mutation<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key } & EndpointRequest<(typeof MUTATION_ENDPOINTS)[Key]> &
    (Key extends keyof LocalValues ? LocalValues[Key] : unknown);
}[Type];

/** What every durable queue stores about an item. */
export interface QueueItem {
  /** For an outbox entry, the `Idempotency-Key`. */
  id: string;
  userId: string;
  venueId: string;
  /** The number of 500 responses since the item was queued or retried. */
  serverErrorCount: number;
  /** Set when the server has refused the item. It then waits for the user. */
  failure?: RequestFailure;
}

/** An attempt that the queue will repeat. */
export interface ItemDeferral {
  id: string;
  serverErrorCount: number;
  reason: RequestFailure;
}

export interface ItemFailure {
  id: string;
  failure: RequestFailure;
}

export interface OutboxEntry extends QueueItem {
  mutation: Mutation;
  /** The name of the changed record when the entry was queued; the record may be gone later. */
  subjectName?: string;
  /** An `acknowledged` entry stays in the overlay until a stored snapshot contains it. */
  status: "pending" | "acknowledged" | "failed";
  /** The venue revision that the acknowledged write produced. */
  venueRevision?: number;
}

export interface FailedMutation extends OutboxEntry {
  failure: RequestFailure;
}
