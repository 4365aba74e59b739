import { type BaseConfig, createServices, type WorkerServices } from "@cloche/server";
import { FakeClock } from "../fakes/fake-clock";
import { FakeMailer } from "../fakes/fake-mailer";
import { FakeModelGenerator } from "../fakes/fake-model-generator";
import { createLoopbackFetcher } from "../fakes/loopback-fetcher";

/** `services`, and the fakes in it with their controls. */
export interface TestServices {
  services: WorkerServices;
  clock: FakeClock;
  mailer: FakeMailer;
  modelGenerator: FakeModelGenerator;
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
  return {
    ...fakes,
    services: {
      ...createServices(config),
      ...fakes,
      fetcher: createLoopbackFetcher(),
      ...overrides,
    },
  };
}
