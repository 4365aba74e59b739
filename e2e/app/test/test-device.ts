import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { startSession } from "@/application/session";
import { startApplication, type Application } from "@/application/start-application";
import type { RootState } from "@/application/store/store";
import { selectSnapshotStatus, selectSyncStatus, type SyncTiming } from "@/application/sync";
import type { AppServices } from "@/domain/services.interface";
import { createServerAccounts } from "@/infrastructure/accounts/server-accounts.service";
import { createHttpApiClient } from "@/infrastructure/api/http-api.client";
import { FakeBilling } from "../../../dev/mobile/fakes/fake-billing";
import { FakeDocumentService } from "../../../dev/mobile/fakes/fake-document-service";
import { FakeKeyValueStorage } from "../../../dev/mobile/fakes/fake-key-value-storage";
import { FakeMonitor } from "../../../dev/mobile/fakes/fake-monitor";
import { FakeTokenStore } from "../../../dev/mobile/fakes/fake-token-store";
import { FakeNetwork } from "./fake-network";
import { createNodeFileStorage } from "./node-file-storage";
import { NodePhotoService } from "./node-photo-service";
import { clearTimeoutsAfterAll } from "./pending-timeouts";
import { getServerUrl } from "./test-venue";

const TEST_TIMING: SyncTiming = {
  snapshotPollMs: 1000,
  jobPollMs: 200,
  initialBackoffMs: 10,
  maxBackoffMs: 100,
};
const WAIT_TIMEOUT_MS = 60_000;

export interface TestDeviceOptions {
  services?: Partial<AppServices>;
  timing?: Partial<SyncTiming>;
}

const devices = new Set<TestDevice>();

clearTimeoutsAfterAll();

afterEach(async () => {
  const finishedDevices = [...devices];
  devices.clear();
  for (const device of finishedDevices) {
    await device.kill();
    rmSync(device.directory, { recursive: true, force: true });
  }
  expect(finishedDevices.flatMap(({ reportedErrors }) => reportedErrors)).toEqual([]);
});

/** A phone without screens: its storage and network outlive the app instances that run on it. */
export class TestDevice {
  readonly directory = mkdtempSync(path.join(tmpdir(), "cloche-device-"));
  readonly documents = new FakeDocumentService();
  readonly fileStorage = createNodeFileStorage(this.directory);
  readonly foreground = new FakeMonitor(true);
  readonly network = new FakeNetwork();
  readonly photos = new NodePhotoService();
  readonly tiltSensor = new FakeMonitor({ x: 0, y: -1, z: 0 });
  readonly tokenStore = new FakeTokenStore();
  /** The store has a connection of its own, which `network` neither records nor interrupts. */
  readonly billing = new FakeBilling(
    createHttpApiClient({
      baseUrl: getServerUrl(),
      tokenStore: this.tokenStore,
      ...new FakeNetwork().createTransports(() => true),
    }),
    new FakeKeyValueStorage(),
  );
  /** Errors sent to the crash reporter. Any that remain after a test fail it. */
  readonly reportedErrors: unknown[] = [];
  private readonly preferenceStorage = new FakeKeyValueStorage();
  private readonly fileWrites: Promise<void>[] = [];
  private application: Application | undefined;
  private killCount = 0;

  constructor(private readonly options: TestDeviceOptions = {}) {
    devices.add(this);
  }

  get store() {
    if (!this.application) throw new Error("The app is not running on this device");
    return this.application.store;
  }

  get dispatch() {
    return this.store.dispatch;
  }

  get state() {
    return this.store.getState();
  }

  async start() {
    const timing = { ...TEST_TIMING, ...this.options.timing };
    this.application = this.createApplication(this.createServices(), timing);
    await this.application.restored;
  }

  /** Signs in without the sign-in screen, and waits for the venue's snapshot. */
  async signIn({ token }: { token: string }) {
    await this.dispatch(startSession(token));
    await this.waitUntil(
      (state) => !state.session.currentVenueId || selectSnapshotStatus(state) === "ready",
    );
    await this.flushCache();
  }

  flushCache() {
    return this.dispatch((_dispatch, _getState, { flushCache }) => flushCache());
  }

  /** Ends the app as the system does: whatever it has not started writing is lost. */
  async kill() {
    const { application } = this;
    this.application = undefined;
    this.killCount++;
    void application?.stopTasks();
    await Promise.allSettled(this.fileWrites.splice(0));
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  goOffline() {
    this.network.monitor.setValue(false);
  }

  goOnline() {
    this.network.monitor.setValue(true);
  }

  waitUntil(predicate: (state: RootState) => unknown) {
    const { store } = this;
    if (predicate(store.getState())) return Promise.resolve();
    return new Promise<void>((resolve, reject) => {
      const timeout = setTimeout(() => {
        const { sync, outbox } = store.getState();
        reject(
          new Error(
            `Timed out waiting for ${String(predicate)}: ${JSON.stringify({ sync, outbox })}`,
          ),
        );
      }, WAIT_TIMEOUT_MS);
      const unsubscribe = store.subscribe(() => {
        if (!predicate(store.getState())) return;
        clearTimeout(timeout);
        unsubscribe();
        resolve();
      });
    });
  }

  /** Waits until the server has accepted or refused every queued mutation, photo and capture. */
  waitUntilSynced() {
    return this.waitUntil((state) => selectSyncStatus(state) === "synced");
  }

  protected createApplication(services: AppServices, timing: SyncTiming): Application {
    return startApplication(services, timing);
  }

  private createServices(): AppServices {
    const { killCount, fileStorage, tokenStore } = this;
    const isRunning = () => this.killCount === killCount;
    const writeUnlessKilled = (write: () => Promise<void>) => {
      const result = isRunning() ? write() : Promise.resolve();
      this.fileWrites.push(result);
      return result;
    };
    const transports = this.network.createTransports(isRunning);
    const api = createHttpApiClient({ baseUrl: getServerUrl(), tokenStore, ...transports });
    return {
      accounts: createServerAccounts(api),
      api,
      billing: this.billing,
      crashReporter: {
        reportError: (error) => {
          if (isRunning()) this.reportedErrors.push(error);
        },
      },
      fileStorage: {
        ...fileStorage,
        writeText: (name, text) => writeUnlessKilled(() => fileStorage.writeText(name, text)),
        deleteFile: (name) => writeUnlessKilled(() => fileStorage.deleteFile(name)),
      },
      documents: this.documents,
      foregroundMonitor: this.foreground,
      networkMonitor: this.network.monitor,
      photos: this.photos,
      preferenceStorage: this.preferenceStorage,
      tiltSensor: this.tiltSensor,
      tokenStore,
      createId: randomUUID,
      ...this.options.services,
    };
  }
}

/** Starts the application layer alone, signed in as `user` if one is given. */
export async function startDevice(user?: { token: string }, options?: TestDeviceOptions) {
  const device = new TestDevice(options);
  await device.start();
  if (user) await device.signIn(user);
  return device;
}
