import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export interface LoopbackSmtp {
  /** The value for `SMTP_URL`. */
  url: string;
  close: () => Promise<void>;
}

/** Starts a real SMTP server on a free port of 127.0.0.1, without TLS or authentication. */
export async function startLoopbackSmtp(handlers: SMTPServerOptions): Promise<LoopbackSmtp> {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    ...handlers,
  });
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
