import { useCallback } from "react";
import { useAppDispatch } from "@/application/store/hooks";
import type { AppThunk } from "@/application/store/store.types";
import { useToast } from "@/presentation/components/feedback/ToastProvider";
import { getErrorMessage } from "@/presentation/text/error.text";

type DispatchWithToast = (
  thunk: AppThunk<Promise<unknown>>,
  successMessage?: string,
) => Promise<boolean>;

/** For a one-tap action: displays its result in a toast, and resolves to whether it succeeded. */
export function useDispatchWithToast(): DispatchWithToast {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback<DispatchWithToast>(
    async (thunk, successMessage) => {
      try {
        await dispatch(thunk);
      } catch (error) {
        showToast(getErrorMessage(error));
        return false;
      }
      if (successMessage) showToast(successMessage);
      return true;
    },
    [dispatch, showToast],
  );
}
