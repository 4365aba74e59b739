import { expect, test } from "vitest";
import { readConfig, serverConfigSchema, workerConfigSchema } from "./config";

const VALID_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/cloche",
  PUBLIC_URL: "https://Menu.example.com/",
  STORAGE_DIRECTORY: "/srv/cloche",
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
