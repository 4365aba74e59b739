import { useCallback, useState } from "react";

export interface IdSet {
  ids: ReadonlySet<string>;
  /** Removes `toggledIds` if the set has all of them, and adds them otherwise. */
  toggleIds: (toggledIds: readonly string[]) => void;
  clearIds: () => void;
}

export function useIdSet(): IdSet {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());

  const toggleIds = useCallback((toggledIds: readonly string[]) => {
    setIds((currentIds) => {
      if (!toggledIds.every((id) => currentIds.has(id)))
        return new Set([...currentIds, ...toggledIds]);
      const remainingIds = new Set(currentIds);
      for (const id of toggledIds) remainingIds.delete(id);
      return remainingIds;
    });
  }, []);
  const clearIds = useCallback(() => setIds(new Set()), []);

  return { ids, toggleIds, clearIds };
}
