import type { Uploader } from "@/domain/device/uploader.interface";
import type { AppServices } from "@/domain/services.interface";
import { createServerAccounts } from "@/infrastructure/accounts/server-accounts.service";
import { createHttpApiClient } from "@/infrastructure/api/http-api.client";
import { FakeBilling } from "../fakes/fake-billing";
import { FakeDocumentService } from "../fakes/fake-document-service";
import { FakeFileStorage } from "../fakes/fake-file-storage";
import { FakeKeyValueStorage } from "../fakes/fake-key-value-storage";
import { FakeMonitor } from "../fakes/fake-monitor";
import { FakeTokenStore } from "../fakes/fake-token-store";
import { browserPhotoService } from "./browser-photo-service";

const browserUploader: Uploader = {
  async uploadFile({ url, headers, fileUri }) {
    const body = new FormData();
    body.append("file", await (await fetch(fileUri)).blob());
    const response = await fetch(url, { method: "POST", headers, body });
    return { status: response.status, body: await response.text() };
  },
};

function createNetworkMonitor(): FakeMonitor<boolean> {
  const monitor = new FakeMonitor(true);
  addEventListener("online", () => monitor.setValue(true));
  addEventListener("offline", () => monitor.setValue(false));
  return monitor;
}

export function createBrowserServices(serverUrl: string): AppServices {
  const tokenStore = new FakeTokenStore();
  const api = createHttpApiClient({ baseUrl: serverUrl, tokenStore, uploader: browserUploader });
  return {
    accounts: createServerAccounts(api),
    api,
    billing: new FakeBilling(api, new FakeKeyValueStorage()),
    crashReporter: { reportError: (error) => reportError(error) },
    documents: new FakeDocumentService(),
    fileStorage: new FakeFileStorage(),
    foregroundMonitor: new FakeMonitor(true),
    networkMonitor: createNetworkMonitor(),
    photos: browserPhotoService,
    preferenceStorage: new FakeKeyValueStorage(),
    tiltSensor: new FakeMonitor({ x: 0, y: -0.97, z: -0.26 }),
    tokenStore,
    createId: () => crypto.randomUUID(),
  };
}
