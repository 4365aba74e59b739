import * as Haptics from "expo-haptics";
import { useState } from "react";
import type { DragEndParams } from "react-native-draggable-flatlist";

/** Leaves short movements to scrolling, the back gesture and pull to refresh. */
const ACTIVATION_DISTANCE = 20;

interface ReorderableListProps<Row> {
  data: Row[];
  activationDistance: number;
  onDragBegin: () => void;
  onDragEnd: (drop: DragEndParams<Row>) => void;
}

/**
 * Returns the props of a `DraggableFlatList`. The list clears its drag offsets only when its data
 * changes, so the rows are displayed as dropped while `saveDrop` runs, even if it changes nothing.
 */
export function useReorderableRows<Row>(
  rows: Row[],
  saveDrop: (drop: DragEndParams<Row>) => Promise<unknown>,
): ReorderableListProps<Row> {
  const [droppedRows, setDroppedRows] = useState<Row[] | null>(null);
  return {
    data: droppedRows ?? rows,
    activationDistance: ACTIVATION_DISTANCE,
    onDragBegin: () => void Haptics.selectionAsync(),
    onDragEnd: (drop) => {
      if (drop.from === drop.to) return;
      setDroppedRows(drop.data);
      void saveDrop(drop).finally(() => requestAnimationFrame(() => setDroppedRows(null)));
    },
  };
}
