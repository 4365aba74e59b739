import type { Element } from "domhandler";
import JSON5 from "json5";
import { getRawText } from "../html/dom";
import { PRICE_WORDS } from "./embedded-prices";
import { isJsonObject } from "./json-values";

const PRICE_PROPERTY = new RegExp(`(?:${PRICE_WORDS})\\w{0,20}\\\\?["']?\\s*:`, "i");
/** A chunk of the rows, each an ID and JSON, in which React streams its server components. */
const STREAMED_CHUNK = /^[\w.]+\.push\(\[1, ?(".*")\]\);?$/s;
const STREAMED_ROW = /(?<=[\da-f]:)[[{].*/;
/** Minifiers write booleans as `!0` and `!1`. */
const NON_JSON_VALUE = /(?<=: ?)(?:undefined|![01])(?=\s*[,}])/g;
const QUOTED_JSON = /JSON\.parse\(("(?:[^"\\\n]|\\.)*"|'(?:[^'\\\n]|\\.)*')/g;
const ASSIGNED_LITERAL = /=\s*(?=\[\s*(?:\{|\/[/*])|\{\s*["'\w])/g;
/** A bracket, or a string or comment whose brackets do not count. */
const BRACKET_OR_QUOTED = /[[\]{}]|"(?:[^"\\\n]|\\.)*"?|'(?:[^'\\\n]|\\.)*'?|\/\/.*/g;

function parseLiteral(
  source: string,
  reviver?: (key: string, value: unknown) => unknown,
): unknown[] {
  // JSON5 also reads unquoted keys and trailing commas, but is far slower than JSON.
  for (const parser of [JSON, JSON5]) {
    try {
      return [parser.parse(source, reviver)];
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
    if (PRICE_PROPERTY.test(source))
      values.push(...parseLiteral(source.replace(NON_JSON_VALUE, "null")));
  }
  return values;
}

/** Templates leave line breaks in strings unescaped. */
function parseJsonScript(source: string): unknown[] {
  return parseLiteral(source.replace(/[\n\r\t]/g, " "));
}

/** Some frameworks serialise data as one array, whose objects hold indexes in place of values. */
function resolveIndexes(table: unknown): unknown {
  if (!Array.isArray(table)) return table;
  const holdsIndexes = (entry: object): boolean => Object.values(entry).every(Number.isInteger);
  if (!table.filter(isJsonObject).every(holdsIndexes)) return table;
  for (const entry of table.filter((entry): entry is object => entry instanceof Object)) {
    for (const [key, index] of Object.entries(entry)) {
      if (typeof index === "number") Reflect.set(entry, key, table[index]);
    }
  }
  return table[0];
}

function readStreamedData(scripts: readonly Element[]): unknown[] {
  return scripts
    .flatMap((script) => STREAMED_CHUNK.exec(getRawText(script).trim())?.[1] ?? [])
    .flatMap((chunk) => parseLiteral(chunk))
    .join("")
    .split("\n")
    .filter((row) => PRICE_PROPERTY.test(row))
    .map((row) => row.replaceAll('"$undefined"', "null").replaceAll('"$$', '"$'))
    .flatMap((row) => parseLiteral(STREAMED_ROW.exec(row)?.[0] ?? ""));
}

/** Returns the JSON that mentions schema.org's `MenuItem`, whether or not it is typed as JSON-LD. */
export function readSchemaOrgData(scripts: readonly Element[]): unknown[] {
  return scripts
    .filter((script) => script.attribs.type?.includes("json"))
    .map(getRawText)
    .filter((source) => source.includes('MenuItem"'))
    .flatMap(parseJsonScript);
}

function readScriptData(script: Element): unknown[] {
  const source = getRawText(script);
  if (!PRICE_PROPERTY.test(source)) return [];
  if (script.attribs.type?.includes("json")) return parseJsonScript(source).map(resolveIndexes);
  const quotedData = [...source.matchAll(QUOTED_JSON)]
    .flatMap(([, literal = ""]) => parseLiteral(literal))
    .flatMap((json) => parseLiteral(String(json)));
  return [...quotedData, ...parseAssignedLiterals(source)];
}

/** Some frameworks serialise a component's properties as `[0, value]` and `[1, array]`. */
function removeTypeTag(_key: string, value: unknown): unknown {
  const isTagged = Array.isArray(value) && value.length <= 2 && (value[0] === 0 || value[0] === 1);
  return isTagged ? value[1] : value;
}

function readAttributeData({ attribs }: Element): unknown[] {
  return Object.values(attribs)
    .filter((value) => /^[[{]/.test(value) && PRICE_PROPERTY.test(value))
    .flatMap((value) => parseLiteral(value, removeTypeTag));
}

/** Returns the data in scripts and attributes that mentions a price. */
export function readEmbeddedData(elements: readonly Element[]): unknown[] {
  const scripts = elements.filter((element) => element.name === "script");
  return [
    ...scripts.flatMap(readScriptData),
    ...readStreamedData(scripts),
    ...elements.flatMap(readAttributeData),
  ];
}
