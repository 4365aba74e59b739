import type { CheckedState } from "@/presentation/components";
import type { MoveOffset } from "@/presentation/screens/menus/move.actions";

/** Rows are memoised, so every handler must keep its identity between renders. */
export interface TreeRowProps {
  id: string;
  now: Date;
  /** Absent unless the editor is selecting. */
  checkedState: CheckedState | undefined;
  isDragged: boolean;
  /** Absent while the list cannot be reordered. */
  onDragStart: (() => void) | undefined;
  onPress: (id: string) => void;
  onMove: (id: string, offset: MoveOffset) => unknown;
  onOpenActions: (id: string) => void;
}
