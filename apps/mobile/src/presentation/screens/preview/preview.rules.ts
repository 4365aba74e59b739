import type { DesignPatch, Media, MenuSnapshot, Product } from "@cloche/domain";
import type { UploadTarget } from "@/application/uploads";
import type { PhotoFile } from "@/domain/device/photo-service.interface";

/** A photo that the server does not have yet: queued for upload, or in an unsaved form. */
export interface PendingPhoto extends PhotoFile {
  target: UploadTarget;
}

/** What a form shows in the preview before it is saved. */
export interface PreviewDraft {
  design?: DesignPatch;
  product?: Product;
  photos: PendingPhoto[];
}

/** A new product, or one that moved to another category, goes to the end of its category. */
function mergeProduct(products: Product[], draft: Product): Product[] {
  const saved = products.find(({ id }) => id === draft.id);
  return saved?.categoryId === draft.categoryId
    ? products.map((product) => (product === saved ? draft : product))
    : [...products.filter((product) => product !== saved), draft];
}

function createPendingMedia({ uri, target }: PendingPhoto): Media {
  return {
    id: uri,
    productId: target.id,
    kind: "photo",
    url: uri,
    thumbUrl: uri,
    status: "ready",
    position: 0,
    usdzUrl: null,
    isTrueSize: false,
    jobId: null,
    error: null,
  };
}

function addPendingPhoto(snapshot: MenuSnapshot, photo: PendingPhoto): MenuSnapshot {
  const { uri, target } = photo;
  switch (target.type) {
    case "product":
      return { ...snapshot, media: [...snapshot.media, createPendingMedia(photo)] };
    case "campaign":
      return {
        ...snapshot,
        campaigns: snapshot.campaigns.map((campaign) =>
          campaign.id === target.id ? { ...campaign, imageUrl: uri } : campaign,
        ),
      };
    case "design":
      if (target.id !== snapshot.design.id) return snapshot;
      return { ...snapshot, design: { ...snapshot.design, [target.field]: uri } };
  }
}

/** Returns `snapshot` as it will be once `draft` is saved and its photos are uploaded. */
export function applyDraft(snapshot: MenuSnapshot, draft: PreviewDraft): MenuSnapshot {
  return draft.photos.reduce(addPendingPhoto, {
    ...snapshot,
    design: { ...snapshot.design, ...draft.design },
    products: draft.product ? mergeProduct(snapshot.products, draft.product) : snapshot.products,
  });
}
