import type { Design, DesignPatch } from "@cloche/domain";

export interface PickerProps {
  design: Design;
  onChange: (patch: DesignPatch) => void;
}
