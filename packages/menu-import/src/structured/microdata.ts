import { isTag, type Element, type ParentNode } from "domhandler";
import { getText } from "../html/dom";
import { findPhotoUrl } from "../html/images";

type MicrodataItem = Record<string, unknown[]>;

function getPropertyValue(element: Element, property: string): string {
  const { content, href } = element.attribs;
  if (property === "image") return content ?? findPhotoUrl(element) ?? href ?? "";
  return content ?? getText(element);
}

function createItem(type: string | undefined): MicrodataItem {
  // Property names come from the page, so the item must not inherit any.
  return Object.assign(Object.create(null) as MicrodataItem, { "@type": [type] });
}

/** Converts the page's microdata to the shape of JSON-LD. */
export function readMicrodata(root: ParentNode): MicrodataItem {
  function visitChildren(parent: ParentNode, item: MicrodataItem): void {
    for (const element of parent.children) {
      if (!isTag(element)) continue;
      const { itemprop, itemscope, itemtype } = element.attribs;
      const childItem = itemscope === undefined ? undefined : createItem(itemtype);
      if (childItem) (item[itemprop ?? "@graph"] ??= []).push(childItem);
      else if (itemprop) (item[itemprop] ??= []).push(getPropertyValue(element, itemprop));
      visitChildren(element, childItem ?? item);
    }
  }

  const document = createItem(undefined);
  visitChildren(root, document);
  return document;
}
