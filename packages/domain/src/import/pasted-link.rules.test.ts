import { describe, expect, it } from "vitest";
import { listPastedUrls } from "./pasted-link.rules";

describe("listPastedUrls", () => {
  it.each([
    ["  https://example.com/menu\n", "https://example.com/menu"],
    ["HTTP://example.com/Menu", "http://example.com/Menu"],
    ["Our menu (https://example.com/menu?day=1).", "https://example.com/menu?day=1"],
    ["https://example.com/menu_(2027)", "https://example.com/menu_(2027)"],
    ["https://example.com/Dinner menu.pdf", "https://example.com/Dinner%20menu.pdf"],
    ["See www.example.com/menu, thanks!", "https://www.example.com/menu"],
    ["Lunch is 9.50 at café.example:8443/carte", "https://café.example:8443/carte"],
    ["\u200ehttps://example.com/menu\u200b", "https://example.com/menu"],
    ["https://example.com/menu🍕", "https://example.com/menu"],
    ["菜单：https://example.com/menu。谢谢", "https://example.com/menu"],
    ["https://example.com/菜单（新）.pdf", "https://example.com/菜单%EF%BC%88新%EF%BC%89.pdf"],
    ["„example.com/karte“", "https://example.com/karte"],
    ["*https://example.com/menu*", "https://example.com/menu"],
    ["[https://example.com/menu](https://example.com/menu)", "https://example.com/menu"],
    ["https://http://example.com/menu", "http://example.com/menu"],
    ["https//example.com/menu", "https://example.com/menu"],
    ["https:// example.com/menu", "https://example.com/menu"],
    [
      "https://example.com/go?to=http://example.org",
      "https://example.com/go?to=http://example.org",
    ],
    ["Menu:www.example.com", "https://www.example.com"],
    ["St.Pauli Grill example.com/menu", "https://example.com/menu"],
  ])("finds the link in %j", (text, expectedUrl) => {
    expect(listPastedUrls(text)[0]).toBe(expectedUrl);
  });

  it("lists HTTP after HTTPS for a link without a scheme", () => {
    expect(listPastedUrls("example.com")).toEqual(["https://example.com", "http://example.com"]);
  });

  it.each(["", "our menu", "chef@example.com", "ftp://example.com/menu", "file:///menu.pdf"])(
    "finds no link in %j",
    (text) => {
      expect(listPastedUrls(text)).toEqual([]);
    },
  );
});
