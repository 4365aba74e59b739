/**
 * Prints the HTML on standard input to PDF in Chromium, rasterises each page, and writes what it
 * finds as JSON. It is a process of its own because these libraries do not load under Jest.
 */
import { PDFiumLibrary } from "@hyzyla/pdfium";
import { readFile } from "node:fs/promises";
import { text } from "node:stream/consumers";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { launchChromium } from "../../../dev/testing/launch-chromium";

const PIXELS_PER_POINT = 2;
const PIXELS_PER_MM = (PIXELS_PER_POINT * 72) / 25.4;

// Without `wasmBinary`, the library downloads its module from a CDN.
const wasmUrl = new URL(import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm"));
prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmUrl) } });

const browser = await launchChromium();
const browserPage = await browser.newPage();
await browserPage.setContent(await text(process.stdin));
const pdf = await browserPage.pdf({ preferCSSPageSize: true });
await browser.close();

const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
const objectTypes = new Set();
const codes = [];
for (const page of document.pages()) {
  for (const object of page.objects()) objectTypes.add(object.type);
  const image = await page.render({ scale: PIXELS_PER_POINT, render: "bitmap" });
  const barcodes = await readBarcodes(image, {
    formats: ["QRCode"],
    tryInvert: false,
    tryDownscale: false,
  });
  for (const { text: url, position } of barcodes) {
    codes.push({ url, widthMm: (position.topRight.x - position.topLeft.x) / PIXELS_PER_MM });
  }
}
console.log(
  JSON.stringify({ pageCount: document.getPageCount(), objectTypes: [...objectTypes], codes }),
);
