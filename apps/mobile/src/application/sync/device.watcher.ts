import { serverApi } from "@/application/api/server.api";
import type { AppListener } from "@/application/store/store.types";
import { foregroundChanged, networkChanged } from "./sync.slice";

/** Mirrors the network and foreground states into the store until `listener` is cancelled. */
export async function watchDevice(listener: AppListener): Promise<void> {
  const { dispatch, extra } = listener;
  const { onOnline, onOffline, onFocus, onFocusLost } = serverApi.internalActions;
  const unsubscribeNetwork = extra.networkMonitor.subscribe((isConnected) => {
    if (isConnected === listener.getState().sync.isNetworkConnected) return;
    dispatch(networkChanged(isConnected));
    dispatch(isConnected ? onOnline() : onOffline());
  });
  const unsubscribeForeground = extra.foregroundMonitor.subscribe((isForeground) => {
    dispatch(foregroundChanged(isForeground));
    dispatch(isForeground ? onFocus() : onFocusLost());
  });
  await new Promise((resolve) => {
    listener.signal.addEventListener("abort", resolve);
  });
  unsubscribeNetwork();
  unsubscribeForeground();
}
