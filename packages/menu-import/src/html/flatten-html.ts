import { isTag, isText, type Element, type ParentNode } from "domhandler";
import { BOLD_PROMINENCE, HEADING_PROMINENCE, type TextRun } from "../layout/text-run";
import { indexClassHints, NO_CLASS_HINTS, type ClassHints } from "./class-hints";
import { getText, type HtmlDocument } from "./dom";
import { findPhotoUrl } from "./images";
import { findPanelLabel, indexPanels } from "./panel-labels";

/** What an element's text inherits from the element and its ancestors. */
interface Context extends Pick<
  TextRun,
  "style" | "prominence" | "roleHint" | "isLink" | "depth" | "panelLabel"
> {
  /** The tag and first class of the nearest structural element, for its children's styles. */
  selector: string;
  /** Whether the page's header and footer landmarks have been left for its content. */
  isInContent: boolean;
}

function createTagSet(tags: string): Set<string> {
  return new Set(tags.split(" "));
}

const SKIPPED_TAGS = createTagSet(
  "head script style svg template iframe select textarea nav del s strike rt",
);
const FORMATTING_TAGS = createTagSet("b strong i em u font big mark abbr ins bdi wbr sup sub");
const INLINE_TAGS = createTagSet("span a small label img picture source time data noscript");
const CONTENT_TAGS = createTagSet("main article section li");
const TAG_PROMINENCE = new Map([
  ...[6, 5, 4, 3, 2, 1].map(
    (level, index) => [`h${level}`, HEADING_PROMINENCE + index * 0.25] as const,
  ),
  ...["caption", "legend", "summary", "lh"].map((tag) => [tag, 2.4] as const),
  ...["b", "strong", "th", "dt", "big"].map((tag) => [tag, BOLD_PROMINENCE] as const),
]);
const FONT_DECLARATION = /(?:font-size|font-weight|font-style|(?<!-)color) ?:[^;]+/g;
// Rich-text editors often leave the first or last letter of a name outside its formatting.
const STRAY_FIRST_LETTER = /^[\s\u200b]*\p{Lu}\p{Ll}$/u;
const STRAY_LAST_LETTER = /^\p{Ll}{2}\s*(?:$|[\d\p{Sc}])/u;
const BOLD_DECLARATION = /font-weight ?: ?(?:bold|[6-9]00)/;

/** Whether `element` changes only how its text looks, so that it adds no level to the tree. */
function isFormatting({ name, attribs, children }: Element): boolean {
  if (name !== "span" || attribs.class) return FORMATTING_TAGS.has(name);
  return (
    attribs.style !== undefined || children.some((child) => isTag(child) && child.name === "br")
  );
}

function hasSeveralBlocks(element: Element): boolean {
  let blockCount = 0;
  for (const child of element.children) {
    if (isTag(child) && child.name !== "br" && !INLINE_TAGS.has(child.name) && !isFormatting(child))
      blockCount++;
  }
  return blockCount > 1;
}

function createContext(
  element: Element,
  parent: Context,
  hints: ClassHints,
  cellIndex: number,
): Context {
  const { name, attribs } = element;
  const font =
    (attribs.style?.match(FONT_DECLARATION)?.join() ?? "") +
    (attribs.size ?? "") +
    (attribs.color ?? "");
  const isBold = hints.isBold || (font !== "" && BOLD_DECLARATION.test(font));
  const prominence = Math.max(
    parent.prominence,
    TAG_PROMINENCE.get(name) ?? (isBold ? BOLD_PROMINENCE : 0),
  );
  // A hint describes one piece of text, so it does not pass through a container of several.
  const inheritedHint = hints.roleHint ?? parent.roleHint;
  const context = {
    ...parent,
    prominence: name === "small" ? 0 : prominence,
    roleHint: inheritedHint && hasSeveralBlocks(element) ? null : inheritedHint,
  };
  if (isFormatting(element)) {
    const format = ` ${name === "b" ? "strong" : name}${hints.sharedNames}${font}`;
    if (!parent.style.includes(format) && format !== " font" && format !== " span")
      context.style += format;
    return context;
  }
  const tag = name === "td" ? `td${cellIndex}:${attribs.colspan ?? ""}` : name;
  context.style = `${parent.selector}>${tag}.${hints.sharedNames}${font}${prominence}${context.roleHint ?? ""}`;
  context.selector = `${tag}.${hints.sharedNames.split(".", 1).join()}`;
  context.depth++;
  context.isLink ||= name === "a" && !attribs.href?.startsWith("#");
  return context;
}

/** Reduces a page to its text and photos in reading order, without navigation and footer. */
export function flattenHtml({ root, elements }: HtmlDocument): TextRun[] {
  const classHints = indexClassHints(elements);
  const panels = indexPanels(elements);
  const runs: TextRun[] = [];
  let boundaryDepth = 0;
  let startsLine = true;
  /** The run that further text in the same style extends. */
  let openRun: TextRun | null = null;

  function addRun(text: string, imageUrl: string | null, context: Context): TextRun {
    const { style, prominence, roleHint, isLink, depth, panelLabel } = context;
    const run = {
      text,
      imageUrl,
      style,
      prominence,
      roleHint,
      isLink,
      depth,
      panelLabel,
      startsLine,
      boundaryDepth: startsLine ? boundaryDepth : boundaryDepth + 0.5,
    };
    runs.push(run);
    boundaryDepth = depth;
    startsLine = false;
    return run;
  }

  function addText(text: string, context: Context): void {
    const isBlank = text.trim() === "";
    if (openRun && (isBlank || openRun.style === context.style)) openRun.text += text;
    else if (openRun && STRAY_LAST_LETTER.test(openRun.text.slice(-1) + text)) {
      openRun.text += text.charAt(0);
      addText(text.slice(1), context);
    } else if (openRun && STRAY_FIRST_LETTER.test(openRun.text + text.charAt(0))) {
      Object.assign(openRun, {
        text: openRun.text + text,
        style: context.style,
        prominence: context.prominence,
      });
    } else if (!isBlank) openRun = addRun(text, null, context);
  }

  /** Keeps raised cents and currency signs; other superscripts are footnote or allergen marks. */
  function addSuperscript(text: string, context: Context): void {
    if (/^[.,]?\d\d$/.test(text) && openRun && /^\W*\d+$/.test(openRun.text))
      addText(`.${text.slice(-2)}`, context);
    else if (/^\p{Sc}/u.test(text)) addText(text, context);
  }

  function visitElement(element: Element, parent: Context, cellIndex: number): void {
    const { name } = element;
    const hints = classHints.get(element.attribs.class) ?? NO_CLASS_HINTS;
    if (
      SKIPPED_TAGS.has(name) ||
      (hints.isIgnored && name !== "body") ||
      (name === "footer" && !parent.isInContent)
    )
      return;
    if (name === "sup") {
      addSuperscript(getText(element), parent);
      return;
    }
    const context = createContext(element, parent, hints, cellIndex);
    if (isFormatting(element)) {
      visitChildren(element, context);
      return;
    }
    context.isInContent ||= CONTENT_TAGS.has(name);
    context.panelLabel = findPanelLabel(element, panels) ?? parent.panelLabel;
    const isBlock = !INLINE_TAGS.has(name);
    startsLine ||= isBlock;
    openRun = null;
    const photoUrl = findPhotoUrl(element);
    if (photoUrl) addRun("", photoUrl, context);
    visitChildren(element, context);
    startsLine ||= isBlock;
    openRun = null;
    boundaryDepth = Math.min(boundaryDepth, parent.depth);
  }

  function visitChildren(parent: ParentNode, context: Context): void {
    let elementIndex = 0;
    for (const child of parent.children) {
      if (isText(child)) addText(child.data, context);
      else if (isTag(child)) visitElement(child, context, elementIndex++);
    }
  }

  visitChildren(root, {
    style: "",
    selector: "",
    prominence: 0,
    roleHint: null,
    isLink: false,
    depth: 0,
    panelLabel: null,
    isInContent: false,
  });
  for (const run of runs) run.text = run.text.replace(/[\s\u200b]{2,}|[^\S ]|\u200b/g, " ").trim();
  return runs;
}
