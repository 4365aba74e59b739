import sharp from "sharp";

const PINE = "#173B32";
const SAGE = "#8FB39A";
const CREAM = "#F6EEDC";
const BERRY = "#7386C4";
const LEMON = "#F2C14E";
const ORANGE = "#E8833A";
const GRAPEFRUIT = "#D9583B";

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("");
}

/** Draws a juniper sprig that grows 200 units upwards from the origin. */
function drawSprig(transform: string, color: string): string {
  const needles = repeatShape(21, (index) => {
    const angle = (index % 2 ? 1 : -1) * 52 * Math.sqrt(1 - index / 20);
    const scale = 0.65 + 0.4 * Math.sin((index / 22) * Math.PI);
    return `<path d="M0 0Q7-24 0-58Q-7-24 0 0" transform="translate(0 ${-34 - index * 6.5}) rotate(${angle}) scale(${scale})"/>`;
  });
  return `<g transform="${transform}" fill="${color}">
    <rect x="-1.5" y="-166" width="3" height="166" rx="1.5"/>${needles}
    <g fill="${BERRY}"><circle cx="-13" cy="-34" r="10"/><circle cx="12" cy="-24" r="9"/><circle cx="7" cy="-47" r="10"/></g>
  </g>`;
}

/** Draws a citrus slice with a radius of 100 units around the origin. */
function drawCitrusSlice(transform: string, color: string): string {
  const segments = repeatShape(
    10,
    (index) => `<path d="M0-22L-17-74Q0-80 17-74Z" transform="rotate(${index * 36})"/>`,
  );
  return `<g transform="${transform}" fill="${color}" stroke="${color}" stroke-width="8" stroke-linejoin="round">
    <circle r="96" fill="${CREAM}"/>${segments}
  </g>`;
}

function renderPng(
  width: number,
  height: number,
  background: string,
  shapes: string[],
): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>${shapes.join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function renderLogo(): Promise<Buffer> {
  return renderPng(512, 512, CREAM, [
    `<circle cx="256" cy="256" r="218" fill="none" stroke="${PINE}" stroke-width="8"/>`,
    drawSprig("translate(192 430) rotate(20) scale(1.75)", PINE),
  ]);
}

export function renderCover(): Promise<Buffer> {
  return renderPng(1600, 900, PINE, [
    `<g opacity="0.16">${repeatShape(12, (index) =>
      drawSprig(
        `translate(${index * 145} ${250 + (index % 3) * 230}) rotate(${index * 137}) scale(2.2)`,
        SAGE,
      ),
    )}</g>`,
    drawSprig("translate(330 640) rotate(38) scale(2.5)", SAGE),
    drawSprig("translate(1270 300) rotate(222) scale(2.4)", SAGE),
    drawSprig("translate(1540 860) rotate(-14) scale(2)", CREAM),
    drawSprig("translate(40 60) rotate(128) scale(1.9)", CREAM),
    drawCitrusSlice("translate(130 700) scale(1.9)", ORANGE),
    drawCitrusSlice("translate(690 690) rotate(12) scale(1.25)", LEMON),
    drawCitrusSlice("translate(890 230) rotate(20) scale(1.45)", GRAPEFRUIT),
    drawCitrusSlice("translate(1470 170) scale(1.7)", LEMON),
    drawCitrusSlice("translate(1220 840) scale(1.3)", ORANGE),
    drawCitrusSlice("translate(490 30) scale(1.1)", ORANGE),
  ]);
}

export function renderCampaignImage(): Promise<Buffer> {
  return renderPng(1200, 600, "#7A2E1D", [
    drawSprig("translate(520 560) rotate(-32) scale(2.2)", CREAM),
    drawCitrusSlice("translate(740 250) scale(1.9)", ORANGE),
    drawCitrusSlice("translate(1080 470) scale(1.6)", LEMON),
    drawCitrusSlice("translate(1090 60) scale(1.1)", GRAPEFRUIT),
    drawCitrusSlice("translate(90 470) scale(1.5)", GRAPEFRUIT),
  ]);
}
