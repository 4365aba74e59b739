import { expect, test } from "vitest";
import { parseContact, toDialableNumber } from "./contact.rules";

test.each([
  [" Ada.O'Neil+table@Example.com ", "email", "ada.o'neil+table@example.com"],
  ["ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ", "email", "ada@example.com"],
  ["+44 (0)20 7946-0000", "phone", "+44 (0)20 7946-0000"],
  ["(+49) 30/23125 401", "phone", "(+49) 30/23125 401"],
  ["\u202a+1 555 0100\u202c", "phone", "+1 555 0100"],
  ["٠٣٠ ٢٣١٢٥", "phone", "030 23125"],
])("reads %j as %s", (text, kind, value) => {
  expect(parseContact(text)).toEqual({ kind, value });
});

test.each([
  "ada@",
  "ada@example",
  "a@example.com, b@example.com",
  "a@example.com?bcc=b",
  "12345",
  "call 0301234567",
])("refuses %j", (text) => {
  expect(parseContact(text)).toBeUndefined();
});

test.each([
  ["+44 (0)20 7946-0000", "+442079460000"],
  ["(0)20 7946 0000", "02079460000"],
])("dials %j as %j", (phone, expected) => {
  expect(toDialableNumber(phone)).toBe(expected);
});
