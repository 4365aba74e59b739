export type { DishModel } from "./build-model";
export { ReconstructionError } from "./reconstruction-error";
export {
  createReconstructor,
  type DishPhotos,
  type ProgressListener,
  type ReconstructionInput,
  type Reconstructor,
} from "./reconstructor";
export { createSegmenter } from "./segmentation/segmenter";
