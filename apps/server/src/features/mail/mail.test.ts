import { text } from "node:stream/consumers";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { startLoopbackSmtp } from "../../../../../dev/testing/loopback-smtp";
import { runTransaction } from "../../infrastructure/database";
import { createLogger } from "../../infrastructure/logger";
import { createSmtpMailer } from "../../infrastructure/mailer";
import { setUpServer } from "../../test/set-up-server";
import { enqueueMail } from "./mail.queue";
import { renderMail } from "./mail.template";

const messagesByRecipient = new Map();
const recipientsToRefuseOnce = new Set();
const smtpServer = await startLoopbackSmtp({
  onRcptTo({ address }, _session, done) {
    done(
      recipientsToRefuseOnce.delete(address)
        ? Object.assign(new Error("Busy"), { responseCode: 451 })
        : null,
    );
  },
  async onData(stream, { envelope }, done) {
    const message = await text(stream);
    for (const { address } of envelope.rcptTo) messagesByRecipient.set(address, message);
    done();
  },
});
afterAll(() => smtpServer.close());

const mailer = createSmtpMailer(smtpServer.url, "Cloche <cloche@example.com>");
const server = await setUpServer({ services: { mailer, logger: createLogger("silent") } });
const { database, queue } = server.services;
await server.startWorker();

function sendMail(to, subject = "Welcome") {
  return runTransaction(database, (transaction) =>
    enqueueMail(queue, transaction, { to, subject, blocks: ["Hello"] }),
  );
}

test("a mail arrives as text and as HTML", async () => {
  await sendMail("both@example.com");
  await expect
    .poll(() => messagesByRecipient.get("both@example.com"))
    .toMatch(/text\/plain.*Hello.*text\/html.*<p/s);
});

test("a refused mail is retried", async () => {
  recipientsToRefuseOnce.add("retry@example.com");
  await sendMail("retry@example.com");
  async function skipRetryDelay() {
    await database.execute(sql`update pgboss.job set start_after = now() where state = 'retry'`);
    return messagesByRecipient.has("retry@example.com");
  }
  await expect.poll(skipRetryDelay).toBe(true);
  expect(recipientsToRefuseOnce.size).toBe(0);
});

test("a rolled-back transaction queues no mail", async () => {
  const rollback = runTransaction(database, async (transaction) => {
    await enqueueMail(queue, transaction, {
      to: "never@example.com",
      subject: "Never",
      blocks: [],
    });
    throw new Error("Roll back");
  });
  await expect(rollback).rejects.toThrow("Roll back");
  expect(
    (await database.execute(sql`select from pgboss.job where data->>'to' = 'never@example.com'`))
      .rowCount,
  ).toBe(0);
});

test("a line break in a subject adds no header", async () => {
  await sendMail("subject@example.com", "Hi\r\nBcc: other@example.com");
  await expect.poll(() => messagesByRecipient.has("subject@example.com")).toBe(true);
  expect(messagesByRecipient.get("subject@example.com")).toMatch(
    /^Subject: Hi Bcc: other@example.com/m,
  );
});

test("users' text stays text in the HTML", () => {
  const markup = '"><img src=x>';
  const { html } = renderMail({
    to: "",
    subject: markup,
    lang: markup,
    blocks: [markup, { code: markup }, { label: markup, url: markup }],
  });
  expect(html).not.toContain("<img");
  expect(html).toContain("&quot;&gt;&lt;img src=x&gt;");
});
