import type { ReactElement } from "react";
import type { RefreshControlProps } from "react-native";
import { useAppDispatch } from "@/application/store/hooks";
import { refreshSnapshot } from "@/application/sync";
import { useRefreshControl } from "./useRefreshControl";

/** Pull to refresh for a screen that displays the venue's cached records. */
export function useSnapshotRefreshControl(): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  return useRefreshControl(() => dispatch(refreshSnapshot()));
}
