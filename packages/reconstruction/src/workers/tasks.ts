// The tasks of the worker pool. Each takes one structured-cloneable argument.
export { fitDishMotion } from "../cameras/dish-motion";
export { estimatePair } from "../cameras/estimate-pair";
export { fitRoundRim } from "../cameras/fit-round-rim";
export { mergePairs } from "../cameras/merge-pairs";
export { refineScene } from "../cameras/refine-scene";
export { searchFrontTurn } from "../cameras/search-front-turn";
export { sweepTableHeight } from "../cameras/sweep-table-height";
export { exportModel } from "../export/export-model";
export { computeIntensity } from "../features/feature-image";
export { matchOnPlane } from "../features/match-on-plane";
export { selectSeeds } from "../features/select-seeds";
export { trackSeeds } from "../features/track-seeds";
export { buildMesh } from "../mesh/build-mesh";
export { unwrapMesh } from "../mesh/unwrap-mesh";
export { measureAgreement } from "../quality/measure-agreement";
export { renderShadow } from "../render/render-shadow";
export { shadeRows } from "../render/shade-rows";
export { extractDishMask } from "../segmentation/extract-dish-mask";
export { extractVesselMask } from "../segmentation/extract-vessel-mask";
export { extractFaintMask } from "../segmentation/faint-matte";
export { inpaintForeground } from "../segmentation/inpaint-foreground";
export { createDiscMask, repairRoundMask } from "../segmentation/repair-round-mask";
export { trimMask } from "../segmentation/trim-mask";
export { buildShape } from "../shape/build-shape";
export { findVessel } from "../shape/find-vessel";
export { estimateDepth } from "../stereo/estimate-depth";
export { frameView } from "../stereo/frame-view";
export { bakeRows } from "../texture/bake-rows";
export { padCharts } from "../texture/pad-charts";
export { planTexture } from "../texture/plan-texture";
export { createProjector } from "../texture/projector";

/** A thread that can answer has loaded every task. */
export function confirmReady(): true {
  return true;
}
