import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { ForegroundMonitor, NetworkMonitor } from "@/domain/device/monitors.interface";

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe contacts a third party. Requests to the API serve that purpose.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => {
        listener(isConnected !== false);
      }),
  };
}

export const foregroundMonitor: ForegroundMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) => {
      listener(status === "active");
    });
    return () => {
      subscription.remove();
    };
  },
};
