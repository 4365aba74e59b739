import { IMPORT_LIMITS } from "@cloche/domain";
import { describe, expect, it } from "vitest";
import { parseMenu } from "../parse-menu";
import { createPdf } from "../test/create-pdf";
import { summarizeDraft } from "../test/summarize-draft";
import { layOutCategory, layOutRows, parsePages, STARTERS } from "./test/sample-menu";

it("reports a PDF without a text layer as scanned", async () => {
  await expect(parsePages([])).rejects.toMatchObject({ failure: { reason: "scanned_pdf" } });
});

it("refuses a PDF past the page limit", async () => {
  await expect(parsePages(...Array(IMPORT_LIMITS.pdfPageCount + 1).fill([]))).rejects.toMatchObject(
    { failure: { reason: "too_large" } },
  );
});

it("refuses a page past the word limit", async () => {
  const lines = Array.from({ length: 101 }, (_, index) => ({
    text: "soup ".repeat(50),
    x: 10,
    y: 10 + index * 8,
    size: 4,
  }));
  await expect(parsePages(lines)).rejects.toMatchObject({ failure: { reason: "too_large" } });
});

it("refuses a PDF past the operator limit", async () => {
  await expect(parsePages(["T* ".repeat(1_000_001)])).rejects.toMatchObject({
    failure: { reason: "too_large" },
  });
});

it("refuses a PDF whose last revision is truncated", async () => {
  const firstRevision = createPdf([layOutCategory(STARTERS, 50, 100)]);
  const bytes = Buffer.concat([firstRevision, Buffer.from("\n9 0 obj\n<< /Length")]);
  await expect(parseMenu({ bytes })).rejects.toMatchObject({
    failure: { reason: "unreadable_file" },
  });
});

describe("a document without a known food", () => {
  const rows = Array.from({ length: 20 }, (_, index) => [
    `#Kohvik no${index}x`,
    `${10 + index * 7}`,
  ]);

  it("is refused if its numbers stand among prose", async () => {
    const prose = ["the network is divided into several zones"];
    const page = layOutRows(
      rows.flatMap((row) => [row, prose, prose]),
      50,
      12,
    );
    await expect(parsePages(page)).rejects.toMatchObject({ failure: { reason: "no_items" } });
  });

  it("is read if it is a price list", async () => {
    expect(summarizeDraft(await parsePages(layOutRows(rows, 50)))).toHaveLength(20);
  });
});
