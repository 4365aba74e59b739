import {
  type BaseConfig,
  createDirectoryStorage,
  createServices,
  type WorkerServices,
} from "@cloche/server";
import { FakeClock } from "../fakes/fake-clock";
import { FakeMailer } from "../fakes/fake-mailer";
import { FakeModelGenerator } from "../fakes/fake-model-generator";
import { FakeStore } from "../fakes/fake-store";
import { createLoopbackFetcher } from "../fakes/loopback-fetcher";

/** `services`, and the fakes in it with their controls. */
export interface TestServices {
  services: WorkerServices;
  clock: FakeClock;
  mailer: FakeMailer;
  modelGenerator: FakeModelGenerator;
  store: FakeStore;
}

export function createTestServices(
  config: BaseConfig,
  overrides?: Partial<WorkerServices>,
): TestServices {
  const fakes = {
    clock: new FakeClock(),
    mailer: new FakeMailer(),
    modelGenerator: new FakeModelGenerator(),
  };
  const services = createServices(config, createDirectoryStorage(config.STORAGE_DIRECTORY));
  const store = new FakeStore(services.database, fakes.clock);
  return {
    ...fakes,
    store,
    services: {
      ...services,
      ...fakes,
      fetcher: createLoopbackFetcher(),
      storeVerifiers: { apple: store, google: store },
      ...overrides,
    },
  };
}
