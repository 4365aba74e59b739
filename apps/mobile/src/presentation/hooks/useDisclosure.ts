import { useMemo, useState } from "react";

export interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Open state of a sheet. `open` and `close` keep their identity across renders. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const handlers = useMemo(
    () => ({ open: () => setIsOpen(true), close: () => setIsOpen(false) }),
    [],
  );
  return { isOpen, ...handlers };
}
