import { isTag, isText, type ChildNode, type Element, type ParentNode } from "domhandler";
import { collapseWhitespace } from "../clean-text";
import { BLANK_LINE_DEPTH, type PanelLabel, type TextRun } from "../layout/text-run";
import { createClassHintReader } from "./class-hints";
import { getText, type HtmlDocument } from "./dom";
import { findPhotoUrl } from "./images";
import { findPanelLabel, indexPanels } from "./panel-labels";
import { createRootPresentation, getPresentation, type Presentation } from "./presentation";
import { findReplacedPrices } from "./replaced-prices";
import { findShoppingCarts } from "./shopping-carts";
import { findTranslations } from "./translations";

// Rich-text editors often leave the first or last letter of a name outside its formatting.
const STRAY_FIRST_LETTER = /^[\s\u200b]*[A-Z]$/;
const STRAY_LAST_LETTER = /^[a-z]\s*(?:$|[\d$€£])/;
const CENTS_CLASS = /(?:cents?|decimals?|fraction)$/;
const PRICE_CELL = /^(?:\d+(?:[.,]\d\d?)?|[–—])$/;

/**
 * Splits text whose line breaks a style sheet probably preserves. Style sheets are not read, so the
 * sign is that many of its lines start with a number or end with a price.
 */
function splitPreformattedLines(text: string): string[] {
  const lines = text.split("\n");
  const filledLines = lines.map((line) => line.trim()).filter(Boolean);
  const listedCount = filledLines.filter((line) => /^\d+\w?\.|\d ?\S?$/.test(line)).length;
  return listedCount >= Math.max(3, filledLines.length * 0.3) ? lines : [text];
}

function isBlankText(node: ChildNode | null): boolean {
  return !!node && isText(node) && node.data.trim() === "";
}

function isLineBreak(node: ChildNode | null | undefined): boolean {
  return !!node && isTag(node) && node.name === "br";
}

function isBlankLine(element: Element): boolean {
  const { name, prev, children } = element;
  if (name === "br") return isLineBreak(isBlankText(prev) ? prev?.prev : prev);
  return name === "p" && children.every((child) => isBlankText(child) || isLineBreak(child));
}

function isSuperscript(element: Element): boolean {
  return (
    element.name === "sup" ||
    (CENTS_CLASS.test(element.attribs.class ?? "") && /^\d\d$/.test(getText(element)))
  );
}

function isPicturedHeading(element: Element): boolean {
  const { name, parent, attribs } = element;
  if (name !== "img" || !attribs.alt || !parent || !isTag(parent)) return false;
  return (
    /^h[2-4]$/.test(parent.name) &&
    parent.children.every((child) => child === element || isBlankText(child))
  );
}

/** Reduces a page to its text and photos in reading order, without navigation and footer. */
export function flattenHtml({ root, elements }: HtmlDocument): TextRun[] {
  const getClassHints = createClassHintReader(elements);
  const panels = indexPanels(elements);
  const skippedElements = new Set([
    ...findTranslations(elements),
    ...findShoppingCarts(elements),
    ...findReplacedPrices(elements),
  ]);
  const runs: TextRun[] = [];
  let boundaryDepth = 0;
  let startsLine = true;
  let followsBlankLine = false;
  let panelLabel: PanelLabel | null = null;
  /** The run that further text in the same style extends. */
  let openRun: TextRun | null = null;

  function addRun(text: string, imageUrl: string | null, presentation: Presentation): TextRun {
    const { style, prominence, roleHint, isControl, depth } = presentation;
    // A blank line separates products, except below a title.
    const isSeparated = followsBlankLine && runs.at(-1)?.prominence === 0;
    const lineDepth = isSeparated ? boundaryDepth - BLANK_LINE_DEPTH : boundaryDepth;
    const run = {
      text,
      imageUrl,
      style,
      prominence,
      roleHint,
      isControl,
      depth,
      panelLabel,
      startsLine,
      boundaryDepth: startsLine ? lineDepth : boundaryDepth + 0.5,
    };
    runs.push(run);
    boundaryDepth = depth;
    startsLine = false;
    followsBlankLine = false;
    return run;
  }

  function addText(text: string, presentation: Presentation): void {
    const { style, prominence } = presentation;
    const isBlank = text.trim() === "";
    // Adjacent numbers, as in <b>17</b><b>21</b>, are columns that a style sheet spaces out.
    if (openRun && PRICE_CELL.test(text) && PRICE_CELL.test(openRun.text)) openRun = null;
    if (openRun && (isBlank || openRun.style === style)) {
      openRun.text += text;
    } else if (openRun && STRAY_LAST_LETTER.test(text) && /[a-z]$/.test(openRun.text)) {
      openRun.text += text.charAt(0);
      addText(text.slice(1), presentation);
    } else if (openRun && /^[a-z]/.test(text) && STRAY_FIRST_LETTER.test(openRun.text)) {
      Object.assign(openRun, { text: openRun.text + text, style, prominence });
    } else if (!isBlank) {
      openRun = addRun(text, null, presentation);
    }
  }

  function addLines(text: string, presentation: Presentation): void {
    if (!text.trim().includes("\n")) {
      addText(text, presentation);
      return;
    }
    splitPreformattedLines(text).forEach((line, index) => {
      if (index > 0) {
        startsLine = true;
        openRun = null;
      }
      addText(line, presentation);
    });
  }

  /** Keeps raised cents and currency signs; other superscripts are footnote or allergen marks. */
  function addSuperscript(text: string, presentation: Presentation): void {
    const isCents = /^[.,]?\d\d$/.test(text) && /^\W*\d+$/.test(openRun?.text ?? "");
    if (isCents) addText(`.${text.slice(-2)}`, presentation);
    else if (/^\p{Sc}/u.test(text)) addText(text, presentation);
  }

  function visitElement(element: Element, presentation: Presentation): void {
    const outerPanelLabel = panelLabel;
    panelLabel = findPanelLabel(element, panels) ?? outerPanelLabel;
    startsLine ||= presentation.display === "block";
    openRun = null;
    const photoUrl = findPhotoUrl(element);
    if (isPicturedHeading(element)) addRun(element.attribs.alt ?? "", null, presentation);
    else if (photoUrl) addRun("", photoUrl, presentation);
    followsBlankLine ||= isBlankLine(element);
    visitChildren(element, presentation);
    startsLine ||= presentation.display === "block";
    openRun = null;
    boundaryDepth = Math.min(boundaryDepth, presentation.depth - 1);
    panelLabel = outerPanelLabel;
  }

  function visitChildren(parent: ParentNode, parentPresentation: Presentation): void {
    let siblingIndex = 0;
    for (const child of parent.children) {
      if (isText(child)) addLines(child.data, parentPresentation);
      if (!isTag(child) || skippedElements.has(child)) continue;
      const presentation = getPresentation(
        parentPresentation,
        child,
        siblingIndex++,
        getClassHints,
      );
      if (isSuperscript(child)) addSuperscript(getText(child), parentPresentation);
      else if (presentation.display === "formatting") visitChildren(child, presentation);
      else if (presentation.display !== "none") visitElement(child, presentation);
    }
  }

  visitChildren(root, createRootPresentation(elements));
  for (const run of runs) run.text = collapseWhitespace(run.text);
  return runs;
}
