import { getRatio, groupBy, memoize } from "../collections";
import type { ParsedPrice } from "../parsed-menu";
import { locatePrices } from "./locate-prices";
import { HEADING_PROMINENCE, type TextRun, type Token } from "./text-run";
import { splitTrailingSizes } from "./trailing-sizes";
import { findUnknownSizes } from "./unknown-sizes";
import { CONTROL_TEXT, isPriceQualifier, isSizeText } from "./vocabulary";

/** Product numbers (`12a.`, `#4`, `A1`) and allergen codes (`(a, g)`, `1,3,7`). */
const CODE =
  /^(?:(?:#|N[or]\.? ?)?[A-Z]{0,2}-?\d{1,3} ?[a-f]?[.):]?|\(?\w{1,2}(?: ?, ?\w{1,2})+\)?|\((?![SML]\))\w{1,2}\)|[一二三四五六七八九十]+、)$/;
const LEADERS = /(?:[._…·] ?){2,}|…/g;
const QUANTITY = /^\d[,.]\d+ ?l$/i;
const ALPHANUMERIC = /[\p{L}\p{N}]/u;

function classifyText(
  text: string,
  run: TextRun,
  isCodeStyle: (style: string) => boolean,
): "text" | "size" | null {
  if (!ALPHANUMERIC.test(text) || CONTROL_TEXT.test(text)) return null;
  const isTitle = run.prominence >= HEADING_PROMINENCE && text === run.text;
  if (CODE.test(text) && !QUANTITY.test(text)) {
    // "B-52" is a name if the other text in its style is.
    const mayBeName = /^[A-Z]/.test(text) && run.startsLine && (isTitle || run.roleHint === "name");
    return mayBeName && !isCodeStyle(run.style) ? "text" : null;
  }
  return !isTitle && isSizeText(text) ? "size" : "text";
}

/** Whether a word such as "Lunch" or "Hot" stands apart from prices and other sizes. */
function isSizeWordTitle(
  tokens: readonly Token[],
  { kind, text, index, startsLine }: Token,
): boolean {
  if (kind !== "size" || !startsLine || /\d/.test(text) || isPriceQualifier(text)) return false;
  const nextKind = tokens[index + 1]?.kind;
  return tokens[index - 1]?.kind !== "size" && nextKind !== "size" && nextKind !== "price";
}

/** Finds the sizes that are marked up like most product names, as "20 pieces" is under "Wings". */
function findSizesUsedAsNames(tokens: readonly Token[]): Token[] {
  const names = tokens.filter(({ roleHint, startsLine }) => roleHint === "name" && startsLine);
  return [...groupBy(names, ({ style }) => style).values()]
    .filter((sameStyle) => getRatio(sameStyle, ({ kind }) => kind === "text") > 0.7)
    .flat()
    .filter(({ kind, style, index }) => kind === "size" && tokens[index - 1]?.style !== style);
}

/** Splits `runs` into text, size, price and image tokens, and drops numbering and decoration. */
export function tokenizeRuns(runs: readonly TextRun[]): Token[] {
  const tokens: Token[] = [];
  let runsByStyle: Map<string, TextRun[]> | undefined;
  const isCodeStyle = memoize((style: string) => {
    runsByStyle ??= groupBy(runs, (run) => run.style);
    return getRatio(runsByStyle.get(style) ?? [], ({ text }) => CODE.test(text)) > 0.2;
  });
  // The boundary before dropped text carries over to the next token.
  let boundaryDepth = 0;
  let startsLine = true;

  function addToken(run: TextRun, kind: Token["kind"], text: string, price?: ParsedPrice): void {
    tokens.push({
      kind,
      index: tokens.length,
      text,
      price: price ?? null,
      boundaryDepth,
      startsLine,
      imageUrl: run.imageUrl,
      style: run.style,
      prominence: run.prominence,
      roleHint: run.roleHint,
      isControl: run.isControl,
      depth: run.depth,
      panelLabel: run.panelLabel,
    });
    boundaryDepth = run.depth + 0.5;
    startsLine = false;
  }

  function addText(run: TextRun, start: number, end = run.text.length): void {
    if (start === end) return;
    const text = run.text.slice(start, end).replace(LEADERS, " ").trim();
    const kind = text && classifyText(text, run, isCodeStyle);
    if (kind) addToken(run, kind, text);
  }

  for (const { run, matches } of locatePrices(runs)) {
    boundaryDepth = Math.min(boundaryDepth, run.boundaryDepth);
    startsLine ||= run.startsLine;
    if (run.imageUrl) addToken(run, "image", "");
    let offset = 0;
    for (const { start, end, amountText, currencySymbol } of matches) {
      addText(run, offset, start);
      const label = run.priceLabel ?? "";
      addToken(run, "price", run.text.slice(start, end), { label, amountText, currencySymbol });
      offset = end;
    }
    addText(run, offset);
  }
  for (const token of tokens) {
    if (isSizeWordTitle(tokens, token)) token.kind = "text";
  }
  for (const token of findSizesUsedAsNames(tokens)) token.kind = "text";
  for (const token of findUnknownSizes(tokens)) token.kind = "size";
  return splitTrailingSizes(tokens);
}
