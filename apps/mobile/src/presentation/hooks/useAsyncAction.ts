import { useRef, useState } from "react";
import { getErrorMessage } from "@/presentation/text/error.text";

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call during a pending call is ignored, so a double tap acts once. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  /** The last call's failure in the user's words. */
  errorMessage: string | null;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return { run, isPending, errorMessage };
}
