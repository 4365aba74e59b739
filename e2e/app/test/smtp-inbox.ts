import { once } from "node:events";
import { text } from "node:stream/consumers";
import { waitFor } from "@testing-library/react-native";
import { SMTPServer } from "smtp-server";
import { parseMail } from "../../../dev/testing/parse-mail";

/** Undoes as much of quoted-printable as an ASCII mail uses. */
function decodeMessage(source: string) {
  return source.replaceAll("=\r\n", "").replaceAll("=3D", "=");
}

/** Starts a real SMTP server on loopback that keeps what it receives. */
export async function startSmtpInbox() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo[0].address, source: decodeMessage(await text(stream)) });
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function waitForMail(recipient: string, subject: string) {
    return waitFor(() => {
      const message = messages.find(
        ({ to, source }) => to === recipient && source.includes(`Subject: ${subject}`),
      );
      if (!message) throw new Error(`No mail to ${recipient} has the subject "${subject}"`);
      return { ...message, ...parseMail(message.source) };
    });
  }

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    waitForMail,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
