import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useAsyncAction } from "./useAsyncAction";
import { useColors } from "./useColors";
import { useErrorToast } from "./useErrorToast";

/** Pull to refresh, for the `refreshControl` prop of a list or `ScreenContainer`. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const showError = useErrorToast();
  const { run, isPending } = useAsyncAction(() => refresh().catch(showError));
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => void run()}
      tintColor={colors.primary}
      colors={[colors.primaryFill]}
    />
  );
}
