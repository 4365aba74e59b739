import { type BaseConfig, StartupError } from "./config";
import type { FastifyInstance } from "fastify";

export async function startServer(
  app: FastifyInstance,
  { HOST, PORT }: Pick<BaseConfig, "HOST" | "PORT">,
): Promise<FastifyInstance> {
  await app.ready();
  await app.listen({ host: HOST, port: PORT }).catch((error: Error) => {
    throw new StartupError(`Cannot listen (${error.message}): set another PORT or HOST.`);
  });
  return app;
}
