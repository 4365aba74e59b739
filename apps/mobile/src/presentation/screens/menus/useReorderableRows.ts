import * as Haptics from "expo-haptics";
import { useState } from "react";
import type { DragEndParams } from "react-native-draggable-flatlist";

/** Until a row is held, the list's pan gesture must not take a swipe from scrolling or refreshing. */
const IDLE_ACTIVATION_DISTANCE = 10_000;
const DRAG_ACTIVATION_DISTANCE = 1;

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
): { listProps: ReorderableListProps<Row>; isDragging: boolean } {
  const [droppedRows, setDroppedRows] = useState<Row[] | null>(null);
  const [draggedRows, setDraggedRows] = useState<Row[] | null>(null);
  // A change of the rows cancels the drag without a call to `onDragEnd`.
  const isDragging = draggedRows === rows;

  const listProps: ReorderableListProps<Row> = {
    data: droppedRows ?? rows,
    activationDistance: isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE,
    onDragBegin: () => {
      setDraggedRows(rows);
      void Haptics.selectionAsync();
    },
    onDragEnd: (drop) => {
      setDraggedRows(null);
      if (drop.from === drop.to) return;
      setDroppedRows(drop.data);
      void saveDrop(drop).finally(() => requestAnimationFrame(() => setDroppedRows(null)));
    },
  };
  return { listProps, isDragging };
}
