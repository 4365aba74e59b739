/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { DesignSettings, Venue } from "@cloche/domain";
import type { VNode } from "preact";
import { renderToString } from "preact-render-to-string";
import { CARD_CAPTIONS } from "./captions";
import { formatShortUrl, getFontScale } from "./card-text";
import { CutMarks } from "./CutMarks";
import { QrCode } from "./QrCode";
import { createSheetCss } from "./sheet-css";
import { PAPER_SIZES, SHEET_LAYOUTS, type PaperName, type SheetLayoutName } from "./sheet-layouts";

const LABEL_FONT_EM = 1.9;
const VENUE_FONT_EM = 1.25;

export interface CodeCard {
  /** Empty for the code of the whole venue. */
  label: string;
  url: string;
}

export interface CardSheetOptions {
  cards: CodeCard[];
  venue: Pick<Venue, "name" | "defaultLang">;
  design: DesignSettings;
  logoDataUrl: string | null;
  layoutName: SheetLayoutName;
  paperName: PaperName;
}

function Card({ card, options }: { card: CodeCard; options: CardSheetOptions }): VNode {
  return (
    <article class="card">
      <header>
        {options.logoDataUrl && <div class="logo" />}
        <p
          class="venue"
          dir="auto"
          style={{ fontSize: `${VENUE_FONT_EM * getFontScale("venueName", options.venue.name)}em` }}
        >
          {options.venue.name}
        </p>
      </header>
      <p
        class="label"
        dir="auto"
        style={{ fontSize: `${LABEL_FONT_EM * getFontScale("label", card.label)}em` }}
      >
        {card.label}
      </p>
      <QrCode url={card.url} />
      <footer>
        <p class="caption" dir="auto">
          {CARD_CAPTIONS[options.venue.defaultLang]}
        </p>
        <p class="url">{formatShortUrl(card.url)}</p>
      </footer>
    </article>
  );
}

/** Returns a document for printing, with one vector QR code for each of `cards`. */
export function renderCardSheets(options: CardSheetOptions): string {
  const { cards, venue, design, logoDataUrl } = options;
  const layout = SHEET_LAYOUTS[options.layoutName];
  const css = createSheetCss(
    PAPER_SIZES[options.paperName],
    layout,
    design,
    venue.defaultLang,
    logoDataUrl,
  );
  const cardsPerSheet = layout.columnCount * layout.rowCount;
  const sheets = Array.from({ length: Math.ceil(cards.length / cardsPerSheet) }, (_, index) =>
    cards.slice(index * cardsPerSheet, (index + 1) * cardsPerSheet),
  );
  const html = renderToString(
    <html lang={venue.defaultLang}>
      <head>
        <meta charset="utf-8" />
        <title>{venue.name}</title>
        <style dangerouslySetInnerHTML={{ __html: css }} />
      </head>
      <body>
        {/* A web view prints at the load event, which always waits for an `img`. */}
        {logoDataUrl && <img src={logoDataUrl} alt="" hidden />}
        {sheets.map((sheetCards) => (
          <section class="sheet">
            <div class="grid">
              {sheetCards.map((card) => (
                <Card card={card} options={options} />
              ))}
              <CutMarks layout={layout} />
            </div>
          </section>
        ))}
      </body>
    </html>,
  );
  return `<!doctype html>${html}`;
}
