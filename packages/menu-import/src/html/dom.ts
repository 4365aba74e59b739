import { loadBuffer } from "cheerio";
import { isTag, isText, type AnyNode, type Element, type ParentNode } from "domhandler";
import { adapter } from "parse5-htmlparser2-tree-adapter";
import { IMPORT_LIMITS } from "@cloche/domain";
import { assertWithinLimit } from "../menu-import-error";

export interface HtmlDocument {
  root: ParentNode;
  /** Every element, in document order. */
  elements: Element[];
}

/** Parses HTML bytes. `charset` is the label from the `Content-Type` header. */
export function loadDocument(bytes: Uint8Array, charset: string | undefined): HtmlDocument {
  // HTML parsing is quadratic in nesting depth, so the limit is enforced while parsing.
  let depth = 0;
  const treeAdapter = {
    ...adapter,
    onItemPush(): void {
      assertWithinLimit("HTML nesting depth", ++depth, IMPORT_LIMITS.nestingDepth);
    },
    onItemPop(): void {
      depth--;
    },
  };
  const encoding = { defaultEncoding: "utf-8", transportLayerEncodingLabel: charset };
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const [root] = loadBuffer(buffer, { encoding, treeAdapter, scriptingEnabled: false }).root();
  if (!root) throw new Error("cheerio returned no document root");
  return { root, elements: listElements(root) };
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
  return getRawText(node).replace(/\s+/g, " ").trim();
}
