import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { AppServices } from "@/domain/services.interface";
import { createServerAccounts } from "./accounts/server-accounts.service";
import { deviceUploader } from "./api/device.uploader";
import { createHttpApiClient } from "./api/http-api.client";
import { deviceDocumentService } from "./device/document.service";
import { createNetworkMonitor, foregroundMonitor } from "./device/monitors.service";
import { devicePhotoService } from "./device/photo.service";
import { accelerometerTiltSensor } from "./device/tilt-sensor.service";
import { createDeviceFileStorage } from "./storage/device-file.storage";
import { secureTokenStore } from "./storage/secure-token.store";

/** Each entry point supplies the services whose native modules Expo Go lacks. */
type DeviceServices = Omit<AppServices, "billing" | "crashReporter">;

export function createDeviceServices(apiUrl: string): DeviceServices {
  const tokenStore = secureTokenStore;
  const api = createHttpApiClient({ baseUrl: apiUrl, tokenStore, uploader: deviceUploader });
  return {
    accounts: createServerAccounts(api),
    api,
    documents: deviceDocumentService,
    fileStorage: createDeviceFileStorage(),
    foregroundMonitor,
    networkMonitor: createNetworkMonitor(),
    photos: devicePhotoService,
    preferenceStorage: AsyncStorage,
    tiltSensor: accelerometerTiltSensor,
    tokenStore,
    createId: randomUUID,
  };
}
