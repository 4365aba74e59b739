import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { useServices } from "@/application/services/useServices";

/** Asks for the camera on mount, and checks again when the user returns from the settings. */
export function useCameraPermission(): "pending" | "granted" | "denied" {
  const { foregroundMonitor } = useServices();
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  useEffect(
    () =>
      foregroundMonitor.subscribe((isForeground) => {
        if (isForeground) void checkPermission();
      }),
    [foregroundMonitor, checkPermission],
  );
  if (!permission) return "pending";
  return permission.granted ? "granted" : "denied";
}
