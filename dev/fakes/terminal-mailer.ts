import type { Mailer } from "@cloche/server";

export const terminalMailer: Mailer = {
  sendMail({ to, subject, text }): Promise<void> {
    console.log(`\n--- Mail to ${to}: ${subject}\n\n${text}\n---\n`);
    return Promise.resolve();
  },
};
