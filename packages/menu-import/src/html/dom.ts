import { IMPORT_LIMITS } from "@cloche/domain";
import { DomHandler, isTag, isText, type AnyNode, type Element, type ParentNode } from "domhandler";
import { decodeBuffer } from "encoding-sniffer";
import { Parser } from "htmlparser2";
import { collapseWhitespace } from "../clean-text";
import { assertWithinLimit } from "../menu-import-error";

export interface HtmlDocument {
  root: ParentNode;
  /** Every element, in document order. */
  elements: Element[];
}

class DocumentBuilder extends DomHandler implements HtmlDocument {
  readonly elements: Element[] = [];

  override onopentag(name: string, attributes: Record<string, string>): void {
    // Parsing is quadratic in nesting depth, so the limit is enforced as it proceeds.
    assertWithinLimit("HTML nesting depth", this.tagStack.length, IMPORT_LIMITS.nestingDepth);
    super.onopentag(name, attributes);
    this.elements.push(this.tagStack.at(-1) as Element);
  }
}

/** Parses HTML bytes. `charset` is the label from the `Content-Type` header. */
export function loadDocument(bytes: Uint8Array, charset: string | undefined): HtmlDocument {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const builder = new DocumentBuilder();
  new Parser(builder).end(
    decodeBuffer(buffer, { defaultEncoding: "utf-8", transportLayerEncodingLabel: charset }),
  );
  return builder;
}

export function listElements(parent: ParentNode, elements: Element[] = []): Element[] {
  for (const child of parent.children) {
    if (!isTag(child)) continue;
    elements.push(child);
    if (child.name !== "svg") listElements(child, elements);
  }
  return elements;
}

export function getRawText(node: AnyNode): string {
  if (isText(node)) return node.data;
  if (!isTag(node) || node.name === "svg") return "";
  return node.name === "br" ? " " : node.children.map(getRawText).join("");
}

export function getText(node: AnyNode): string {
  return collapseWhitespace(getRawText(node));
}

/** Returns the text of `element`, or an empty string as soon as it proves longer than `maxLength`. */
export function getShortText(element: Element, maxLength: number): string {
  let length = 0;
  function fitsLimit(node: AnyNode): boolean {
    if (isText(node)) length += node.data.trim().length;
    return (
      length <= maxLength && (!isTag(node) || node.name === "svg" || node.children.every(fitsLimit))
    );
  }
  return fitsLimit(element) ? getText(element) : "";
}
