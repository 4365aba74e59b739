import { useCallback, useState } from "react";

export interface SheetTarget<Target> {
  /** Stays set after closing, because the sheet is still displayed while it animates out. */
  target: Target | undefined;
  isOpen: boolean;
  open: (target: Target) => void;
  close: () => void;
}

/** Open state of one sheet that serves every row of a list. */
export function useSheetTarget<Target>(): SheetTarget<Target> {
  const [target, setTarget] = useState<Target>();
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback((nextTarget: Target) => {
    setTarget(nextTarget);
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return { target, isOpen, open, close };
}
