export * from "./media.selectors";
export * from "./media.thunks";
export { useProductThumbnail } from "./useProductThumbnail";
