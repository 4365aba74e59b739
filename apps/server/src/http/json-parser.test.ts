import { randomUUID } from "node:crypto";
import { importApi } from "@cloche/domain";
import { expect, test } from "vitest";
import { setUpServer } from "../test/set-up-server";

const server = await setUpServer();
const venue = await server.createVenue();

function sendJson(data) {
  const headers = { "content-type": "application/json" };
  return venue.owner.sendRequest({ method: "PUT", url: "/venue", data, headers });
}

function sendLargeImport(getName) {
  const descriptions = { en: "a".repeat(1000) };
  const products = Array.from({ length: 300 }, (_, index) => ({
    names: { en: getName(index) },
    descriptions,
  }));
  const categories = [{ names: { en: "Mains" }, products }];
  const body = { id: randomUUID(), menuId: randomUUID(), newMenuName: "New", categories };
  return venue.owner.requestEndpoint(importApi.confirmImport, { body });
}

test.each([
  ["depth", "[".repeat(33) + "]".repeat(33)],
  ["arrayItemCount", `[${"{},".repeat(60_000)}{}]`],
  ["containerCount", `[${"[[[[[]]]]],".repeat(45_000)}0]`],
  ["propertiesPerObject", `{${'"a":{},'.repeat(1000)}"a":0}`],
])("JSON past the %s limit is refused before validation", async (measure, data) => {
  const { body } = await sendJson(data);
  expect(body.message).toContain(`${measure} limit`);
});

test("brackets and escaped quotes inside text count towards no limit", async () => {
  const address = `\\"${"[".repeat(100)}\\`;
  const { body } = await sendJson(JSON.stringify({ address, name: "[".repeat(50) }));
  expect(body.address).toBe(address);
});

test("a large body is refused at its first invalid item", async () => {
  const { body } = await sendLargeImport((index) => (index < 7 ? "Soup" : "\0"));
  expect(body.details.issues).toMatchObject([{ path: "categories.0.products.7.names.en" }]);
});

test("a large valid body is accepted", async () => {
  expect((await sendLargeImport((index) => `Soup ${index}`)).status).toBe(204);
});
