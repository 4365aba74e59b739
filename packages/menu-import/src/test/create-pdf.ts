/** Text in Helvetica, positioned in points from the top left of an A4 page. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  size?: number;
  isBold?: boolean;
  /** Operators that apply to this text only, such as `3 Tr`. */
  state?: string;
}

/**
 * Text, or raw operators. These can use the graphics states `/Transparent` and `/Translucent`, the
 * layer `/HiddenLayer` and the font `/Japanese`.
 */
export type PdfContent = PdfText | string;

const PAGE_HEIGHT = 842;
const JAPANESE_FONT = `<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H
  /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3
  /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
  /FontDescriptor << /FontName /HeiseiMin-W3 /Flags 6 >> >>] >>`;

/** Returns the path operator for a rectangle whose top left corner is at `x` and `y`. */
export function createRectangle(x: number, y: number, width: number, height: number): string {
  return `${x} ${PAGE_HEIGHT - y - height} ${width} ${height} re`;
}

function createOperators(content: PdfContent): string {
  if (typeof content === "string") return content;
  const { text, x, y, size = 10, isBold, state = "" } = content;
  const hex = Buffer.from(text.replaceAll("€", "\x80"), "latin1").toString("hex");
  const operators = `BT /${isBold ? "Bold" : "Regular"} ${size} Tf ${x} ${PAGE_HEIGHT - y} Td <${hex}> Tj ET`;
  return state ? `q ${state} ${operators} Q` : operators;
}

function createStream(contents: PdfContent[], entries = ""): string {
  const stream = contents.map(createOperators).join("\n");
  return `<< ${entries} /Length ${stream.length} >>\nstream\n${stream}\nendstream`;
}

/** Creates a PDF. `annotation` is the appearance of a stamp that lies over each page. */
export function createPdf(pages: PdfContent[][], annotation: PdfContent[] = []): Buffer {
  const getPageId = (index: number): number => 8 + index * 2;
  const pageBox = `[0 0 595 ${PAGE_HEIGHT}]`;
  const annotations =
    annotation.length > 0
      ? `/Annots [<< /Subtype /Stamp /Rect ${pageBox} /AP << /N 7 0 R >> >>]`
      : "";
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R /Lang (en-GB)
      /OCProperties << /OCGs [5 0 R] /D << /OFF [5 0 R] >> >> >>`,
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${getPageId(index)} 0 R`).join(" ")}]
      /MediaBox ${pageBox} /Resources 6 0 R >>`,
    ...["Helvetica", "Helvetica-Bold"].map(
      (font) => `<< /Type /Font /Subtype /Type1 /BaseFont /${font} /Encoding /WinAnsiEncoding >>`,
    ),
    "<< /Type /OCG /Name (Hidden) >>",
    `<< /Font << /Regular 3 0 R /Bold 4 0 R /Japanese ${JAPANESE_FONT} >> /Properties << /HiddenLayer 5 0 R >>
      /ExtGState << /Transparent << /ca 0 >> /Translucent << /ca 0.5 >> >> >>`,
    createStream(annotation, `/Subtype /Form /BBox ${pageBox} /Resources 6 0 R`),
    ...pages.flatMap((contents, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${getPageId(index) + 1} 0 R ${annotations} >>`,
      createStream(contents),
    ]),
  ];
  let body = "%PDF-1.5\n";
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${table}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`,
  );
}
