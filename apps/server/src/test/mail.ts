import { vi } from "vitest";
import { parseMail } from "../../../../dev/testing/parse-mail";

/** Waits for the mail at `index` among those to `email` whose subject matches. */
export function waitForMail(server, email, subjectPattern = /./, index = 0) {
  return vi.waitUntil(
    () => {
      const messages = server.mailer.getMessages(email);
      const message = messages.filter(({ subject }) => subjectPattern.test(subject))[index];
      return message && { ...message, ...parseMail(message.text) };
    },
    { timeout: 30_000, interval: 20 },
  );
}
