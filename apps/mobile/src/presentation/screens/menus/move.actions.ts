import type { AccessibilityProps } from "react-native";

/** -1 is up and 1 is down. */
export type MoveOffset = -1 | 1;

export function moveToIndex(ids: readonly string[], id: string, index: number): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return [...otherIds.slice(0, index), id, ...otherIds.slice(index)];
}

/** Returns `ids` with `id` moved by one position, or `null` at either end. */
export function moveByOffset(
  ids: readonly string[],
  id: string,
  offset: MoveOffset,
): string[] | null {
  const index = ids.indexOf(id) + offset;
  return index >= 0 && index < ids.length ? moveToIndex(ids, id, index) : null;
}

/** The screen reader's alternative to dragging a row. */
export function createMoveActions(onMove: (offset: MoveOffset) => unknown): AccessibilityProps {
  return {
    accessibilityActions: [
      { name: "moveUp", label: "Move up" },
      { name: "moveDown", label: "Move down" },
    ],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === "moveUp") onMove(-1);
      if (nativeEvent.actionName === "moveDown") onMove(1);
    },
  };
}
