import { type BaseConfig, createServices, type WorkerServices } from "@cloche/server";
import { terminalMailer } from "../fakes/terminal-mailer";

/** The services of both processes of `npm run dev`: the real ones, with the stand-ins added. */
export function createDevelopmentServices(
  config: BaseConfig,
): Omit<WorkerServices, "modelGenerator"> {
  return { ...createServices(config), mailer: terminalMailer };
}
