import { ApiError } from "@cloche/domain";
import type { FastifyInstance } from "fastify";

/**
 * Parsing and validation need hundreds of bytes for each value, so the byte limit alone would let
 * `[{},{},...]` exhaust the heap. The largest import is within these limits.
 */
const JSON_LIMITS = {
  depth: 32,
  containerCount: 200_000,
  arrayItemCount: 50_000,
  propertyCount: 1_000_000,
};

type JsonMeasure = keyof typeof JSON_LIMITS;

/** Returns the index of the quote that closes the string at `startIndex`. */
function findStringEnd(text: string, startIndex: number): number {
  let index = startIndex + 1;
  while (index < text.length && text[index] !== '"') index += text[index] === "\\" ? 2 : 1;
  return index;
}

/** Scans the punctuation outside strings. Syntax errors are left to the parser. */
function findExceededLimit(text: string): JsonMeasure | undefined {
  const openBrackets: string[] = [];
  let containerCount = 0;
  let arrayItemCount = 0;
  let propertyCount = 0;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    switch (character) {
      case '"':
        index = findStringEnd(text, index);
        break;
      case "[":
      case "{":
        if (openBrackets.push(character) > JSON_LIMITS.depth) return "depth";
        if (++containerCount > JSON_LIMITS.containerCount) return "containerCount";
        break;
      case "]":
      case "}":
        openBrackets.pop();
        break;
      case ",":
        if (openBrackets.at(-1) === "[") arrayItemCount++;
        if (arrayItemCount > JSON_LIMITS.arrayItemCount) return "arrayItemCount";
        break;
      case ":":
        if (++propertyCount > JSON_LIMITS.propertyCount) return "propertyCount";
        break;
      default:
    }
  }
  return undefined;
}

/** Fastify's JSON parser, behind a check of the body's structure. */
export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      const measure = findExceededLimit(text);
      if (!measure) return parseJson(request, text, done);
      const message = `The JSON exceeds the ${measure} limit of ${JSON_LIMITS[measure]}`;
      done(new ApiError("validation_failed", message, { issues: [{ path: "", message }] }));
    },
  );
}
