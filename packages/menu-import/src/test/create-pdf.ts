/** Text in Helvetica, positioned in points from the top left of an A4 page. */
export interface PdfText {
  text: string;
  x: number;
  y: number;
  size?: number;
  isBold?: boolean;
}

function createContent(texts: PdfText[]): string {
  const operators = texts.map(({ text, x, y, size = 10, isBold }) => {
    const hex = Buffer.from(text.replaceAll("€", "\x80"), "latin1").toString("hex");
    return `BT /${isBold ? "Bold" : "Regular"} ${size} Tf ${x} ${842 - y} Td <${hex}> Tj ET`;
  });
  const stream = operators.join("\n");
  return `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`;
}

export function createPdf(pages: PdfText[][]): Buffer {
  const getPageId = (index: number): number => 5 + index * 2;
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R /Lang (en-GB) >>",
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${getPageId(index)} 0 R`).join(" ")}]
      /MediaBox [0 0 595 842] /Resources << /Font << /Regular 3 0 R /Bold 4 0 R >> >> >>`,
    ...["Helvetica", "Helvetica-Bold"].map(
      (font) => `<< /Type /Font /Subtype /Type1 /BaseFont /${font} /Encoding /WinAnsiEncoding >>`,
    ),
    ...pages.flatMap((texts, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${getPageId(index) + 1} 0 R >>`,
      createContent(texts),
    ]),
  ];
  let body = "%PDF-1.4\n";
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, "0")} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${table}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF`,
  );
}
