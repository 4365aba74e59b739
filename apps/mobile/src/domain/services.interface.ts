import type { Accounts } from "./accounts/accounts.interface";
import type { ApiClient } from "./api/api-client.interface";
import type { Billing } from "./billing/billing.interface";
import type { CrashReporter } from "./device/crash-reporter.interface";
import type { DocumentService } from "./device/document-service.interface";
import type { FileStorage } from "./device/file-storage.interface";
import type { KeyValueStorage } from "./device/key-value-storage.interface";
import type { ForegroundMonitor, NetworkMonitor } from "./device/monitors.interface";
import type { PhotoService } from "./device/photo-service.interface";
import type { TiltSensor } from "./device/tilt-sensor.interface";
import type { TokenStore } from "./device/token-store.interface";

/** The outside services that an entry point passes to `createApp`. */
export interface AppServices {
  accounts: Accounts;
  api: ApiClient;
  billing: Billing;
  crashReporter: CrashReporter;
  documents: DocumentService;
  fileStorage: FileStorage;
  foregroundMonitor: ForegroundMonitor;
  networkMonitor: NetworkMonitor;
  photos: PhotoService;
  preferenceStorage: KeyValueStorage;
  tiltSensor: TiltSensor;
  tokenStore: TokenStore;
  /** Returns a random UUID. */
  createId: () => string;
}
