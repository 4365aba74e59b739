import type { Element } from "domhandler";
import JSON5 from "json5";
import { getRawText } from "../html/dom";

const PRICE_PROPERTY =
  /(?:price|preis|prix|precio|preco|prezzo|prijs|pris|cena|harga|fiyat)\w*["']?\s*:/i;
const ASSIGNED_LITERAL = /=\s*(?=\[\s*(?:\{|\/[/*])|\{\s*["'\w])/g;
/** A bracket, or a string or comment whose brackets do not count. */
const BRACKET_OR_QUOTED = /[[\]{}]|"(?:[^"\\\n]|\\.)*"?|'(?:[^'\\\n]|\\.)*'?|\/\/.*/g;

function parseLiteral(source: string): unknown[] {
  // JSON5 also reads unquoted keys and trailing commas, but is far slower than JSON.
  for (const parser of [JSON, JSON5]) {
    try {
      return [parser.parse(source)];
    } catch {
      // Pages carry malformed data and executable code. Neither is a menu.
    }
  }
  return [];
}

function findLiteralEnd(script: string, start: number): number {
  let depth = 0;
  BRACKET_OR_QUOTED.lastIndex = start;
  for (let match; (match = BRACKET_OR_QUOTED.exec(script));) {
    if ("[{".includes(match[0])) depth++;
    else if ("]}".includes(match[0]) && --depth === 0) return match.index + 1;
  }
  return script.length;
}

/** Parses the object and array literals that `script` assigns, without running it. */
function parseAssignedLiterals(script: string): unknown[] {
  const values: unknown[] = [];
  ASSIGNED_LITERAL.lastIndex = 0;
  while (ASSIGNED_LITERAL.test(script)) {
    const start = ASSIGNED_LITERAL.lastIndex;
    ASSIGNED_LITERAL.lastIndex = findLiteralEnd(script, start);
    const source = script.slice(start, ASSIGNED_LITERAL.lastIndex);
    if (PRICE_PROPERTY.test(source)) values.push(...parseLiteral(source));
  }
  return values;
}

function isJsonLd(script: Element): boolean {
  return script.attribs.type?.includes("ld+json") ?? false;
}

/** Returns the JSON that mentions schema.org's `MenuItem`, whether or not it is typed as JSON-LD. */
export function readSchemaOrgData(scripts: readonly Element[]): unknown[] {
  return scripts
    .filter((script) => script.attribs.type?.includes("json"))
    .map(getRawText)
    .filter((source) => source.includes('MenuItem"'))
    .flatMap(parseLiteral);
}

/** Returns the data that the page embeds for its own scripts, if it mentions a price. */
export function readEmbeddedData(scripts: readonly Element[]): unknown[] {
  return scripts.flatMap((script) => {
    const source = isJsonLd(script) ? "" : getRawText(script);
    if (!PRICE_PROPERTY.test(source)) return [];
    return script.attribs.type?.includes("json")
      ? parseLiteral(source)
      : parseAssignedLiterals(source);
  });
}
