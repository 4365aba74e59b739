import { text } from "node:stream/consumers";
import { waitFor } from "@testing-library/react-native";
import { startLoopbackSmtp } from "../../../dev/testing/loopback-smtp";
import { parseMail } from "../../../dev/testing/parse-mail";

/** Undoes as much of quoted-printable as an ASCII mail uses. */
function decodeMessage(source: string) {
  return source.replaceAll("=\r\n", "").replaceAll("=3D", "=");
}

/** Starts a real SMTP server on loopback that keeps what it receives. */
export async function startSmtpInbox() {
  const messages = [];
  const server = await startLoopbackSmtp({
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo[0].address, source: decodeMessage(await text(stream)) });
      done();
    },
  });

  function waitForMail(recipient: string, subject: string) {
    return waitFor(() => {
      const message = messages.find(
        ({ to, source }) => to === recipient && source.includes(`Subject: ${subject}`),
      );
      if (!message) throw new Error(`No mail to ${recipient} has the subject "${subject}"`);
      return { ...message, ...parseMail(message.source) };
    });
  }

  return { ...server, waitForMail };
}
