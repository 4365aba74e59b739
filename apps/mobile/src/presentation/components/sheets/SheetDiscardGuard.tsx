import { createContext, useContext, useEffect } from "react";

export const SheetChangesContext = createContext<(hasUnsavedChanges: boolean) => void>(() => {
  throw new Error("SheetDiscardGuard must be rendered inside a BottomSheet");
});

/** While this is rendered in a sheet, its close icon, backdrop and Android's back key ask first. */
export function SheetDiscardGuard(): null {
  const setHasUnsavedChanges = useContext(SheetChangesContext);
  useEffect(() => {
    setHasUnsavedChanges(true);
    return () => setHasUnsavedChanges(false);
  }, [setHasUnsavedChanges]);
  return null;
}
