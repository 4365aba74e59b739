import { ApiError } from "@cloche/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { assertItemsValid } from "./validate-items";

/**
 * Parsing and validation need hundreds of bytes for each value, so the byte limit alone would let
 * `[{},{},...]` exhaust the heap. The largest import is within these limits.
 */
const JSON_LIMITS = {
  depth: 32,
  containerCount: 200_000,
  arrayItemCount: 50_000,
  propertyCount: 1_000_000,
  propertiesPerObject: 1000,
};

const MIN_LARGE_BODY_LENGTH = 16 * 1024;

type JsonMeasure = keyof typeof JSON_LIMITS;

/** Returns the index of the quote that closes the string at `startIndex`. */
function findStringEnd(text: string, startIndex: number): number {
  let index = startIndex + 1;
  while (index < text.length && text[index] !== '"') index += text[index] === "\\" ? 2 : 1;
  return index;
}

/** Scans the punctuation outside strings. Syntax errors are left to the parser. */
function findExceededLimit(text: string): JsonMeasure | undefined {
  // For each open container, its properties so far. An array has none.
  const openPropertyCounts: number[] = [];
  let containerCount = 0;
  let arrayItemCount = 0;
  let propertyCount = 0;
  for (let index = 0; index < text.length; index++) {
    switch (text[index]) {
      case '"':
        index = findStringEnd(text, index);
        break;
      case "[":
      case "{":
        if (openPropertyCounts.push(0) > JSON_LIMITS.depth) return "depth";
        if (++containerCount > JSON_LIMITS.containerCount) return "containerCount";
        break;
      case "]":
      case "}":
        openPropertyCounts.pop();
        break;
      case ",":
        if (openPropertyCounts.at(-1) === 0) arrayItemCount++;
        if (arrayItemCount > JSON_LIMITS.arrayItemCount) return "arrayItemCount";
        break;
      case ":": {
        const ownPropertyCount = (openPropertyCounts.pop() ?? 0) + 1;
        openPropertyCounts.push(ownPropertyCount);
        if (ownPropertyCount > JSON_LIMITS.propertiesPerObject) return "propertiesPerObject";
        if (++propertyCount > JSON_LIMITS.propertyCount) return "propertyCount";
        break;
      }
      default:
    }
  }
  return undefined;
}

/** Fastify's JSON parser, behind a check of the body's structure. */
export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");

  async function parseBody(request: FastifyRequest, text: string): Promise<unknown> {
    const measure = findExceededLimit(text);
    if (measure) {
      const message = `The JSON exceeds the ${measure} limit of ${JSON_LIMITS[measure]}`;
      throw new ApiError("validation_failed", message, { issues: [{ path: "", message }] });
    }
    const body = await new Promise((resolve, reject) => {
      void parseJson(request, text, (error, value) => (error ? reject(error) : resolve(value)));
    });
    if (text.length >= MIN_LARGE_BODY_LENGTH) {
      await assertItemsValid(request.routeOptions.config.endpoint?.body, body);
    }
    return body;
  }

  app.addContentTypeParser("application/json", { parseAs: "string" }, parseBody);
}
