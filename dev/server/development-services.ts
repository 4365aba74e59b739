import {
  type BaseConfig,
  createDirectoryStorage,
  createFetcher,
  createServices,
  type WorkerServices,
} from "@cloche/server";
import { FakeStore } from "../fakes/fake-store";
import { terminalMailer } from "../fakes/terminal-mailer";

const LOOPBACK_RANGES = ["127.0.0.0/8", "::1/128"];

/** The services of both processes of `npm run dev`: the real ones, with the stand-ins added. */
export function createDevelopmentServices(
  config: BaseConfig,
): Omit<WorkerServices, "modelGenerator"> {
  const allowedAddresses = process.env.IMPORT_ALLOW_LOOPBACK === "1" ? LOOPBACK_RANGES : [];
  const services = createServices(config, createDirectoryStorage(config.STORAGE_DIRECTORY));
  const store = new FakeStore(services.database, services.clock);
  return {
    ...services,
    storeVerifiers: { apple: store, google: store },
    mailer: terminalMailer,
    fetcher: createFetcher({ allowedAddresses }),
  };
}
