// The tasks of the worker pool. Each takes one structured-cloneable argument.
export { estimatePair } from "../cameras/estimate-pair";
export { refineScene } from "../cameras/refine-scene";
export { exportModel } from "../export/export-model";
export { computeIntensity } from "../features/feature-view";
export { matchOnPlane } from "../features/match-on-plane";
export { selectSeeds } from "../features/select-seeds";
export { trackSeeds } from "../features/track-seeds";
export { buildMesh } from "../mesh/build-mesh";
export { renderPoster } from "../render/render-poster";
export { extractDishMask } from "../segmentation/extract-dish-mask";
export { estimateDepth } from "../stereo/estimate-depth";
export { frameView } from "../stereo/frame-view";
export { bakeTexture } from "../texture/bake-texture";
