import { useServices } from "@/application/services/useServices";
import { useAppSelector } from "@/application/store/hooks";
import { selectUploadByTarget } from "@/application/uploads/uploads.selectors";
import { selectProductThumbnailUrl } from "./media.selectors";

/** Returns the URI of a product's first picture, which may be a photo that is still queued. */
export function useProductThumbnail(productId: string): string | undefined {
  const { fileStorage } = useServices();
  return useAppSelector((state) => {
    const upload = selectUploadByTarget(state, { type: "product", id: productId });
    return (
      selectProductThumbnailUrl(state, productId) ?? (upload && fileStorage.getUri(upload.fileName))
    );
  });
}
