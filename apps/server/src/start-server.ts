import { type BaseConfig, StartupError } from "./config";
import { createServer } from "./create-server";
import type { FastifyInstance } from "fastify";
import type { Services } from "./services";

export async function startServer(
  services: Services,
  { HOST, PORT }: Pick<BaseConfig, "HOST" | "PORT">,
): Promise<FastifyInstance> {
  const app = await createServer(services);
  await app.ready();
  await app.listen({ host: HOST, port: PORT }).catch((error: Error) => {
    throw new StartupError(`Cannot listen (${error.message}): set another PORT or HOST.`);
  });
  return app;
}
