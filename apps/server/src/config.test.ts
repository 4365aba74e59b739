import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { readConfig, serverConfigSchema, workerConfigSchema } from "./config";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/cloche",
  PUBLIC_URL: "https://Menu.example.com/",
};

test("PUBLIC_URL is normalised, and an empty variable takes its default", () => {
  expect(readConfig(serverConfigSchema, { ...VALID_ENVIRONMENT, PORT: "" })).toMatchObject({
    PUBLIC_URL: "https://menu.example.com",
    PORT: 3000,
    TRUSTED_PROXIES: [],
  });
});

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://localhost/cloche"],
  ["PUBLIC_URL", undefined],
  ["PUBLIC_URL", "menu.example.com"],
  ["PUBLIC_URL", "http://menu.example.com"],
  ["PUBLIC_URL", "https://example.com/menu"],
  ["PORT", "eighty"],
  ["TRUSTED_PROXIES", "10.0.0.0/8, anyone"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
  ["NODE_TLS_REJECT_UNAUTHORIZED", "0"],
])("%s=%s is refused in one line that names it", (name, value) => {
  expect(() => readConfig(serverConfigSchema, { ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`^Invalid configuration: ${name}[^\n]*$`),
  );
});

test("the worker names every missing setting at once", () => {
  expect(() => readConfig(workerConfigSchema, VALID_ENVIRONMENT)).toThrow(
    /SMTP_URL.*MAIL_FROM.*SEGMENTATION_MODEL_PATH/,
  );
});

test.each([
  ["smtp://user:secret@mail.example.com:587", false],
  ["smtp://user:secret@mail.example.com:587?requireTLS=true", true],
  ["smtps://user:secret@mail.example.com:465", true],
  ["smtp://user:secret@127.0.0.1:25", true],
  ["smtp://relay.example.com:25", true],
  ["mail.example.com", false],
])("SMTP_URL=%s is accepted: %s", (value, expected) => {
  expect(workerConfigSchema.shape.SMTP_URL.safeParse(value).success).toBe(expected);
});

test(".env.example lists every setting", () => {
  const example = readFileSync(new URL("../../../.env.example", import.meta.url), "utf8");
  const names = Object.keys(workerConfigSchema.shape).filter((name) => !name.startsWith("NODE_"));
  expect(names.filter((name) => !example.includes(`\n${name}=`))).toEqual([]);
});
