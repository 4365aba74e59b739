import type { Mailer, MailMessage } from "@cloche/server";

/** Keeps messages in memory for tests to read. */
export class FakeMailer implements Mailer {
  readonly #messages: MailMessage[] = [];

  sendMail(message: MailMessage): Promise<void> {
    this.#messages.push(message);
    return Promise.resolve();
  }

  getMessages(to: string): MailMessage[] {
    return this.#messages.filter((message) => message.to === to);
  }
}
