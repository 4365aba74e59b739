export { ModelSlotStatus } from "./ModelSlotStatus";
export { useOpenCapture } from "./useOpenCapture";
