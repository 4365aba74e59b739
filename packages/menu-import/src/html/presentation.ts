import { isTag, type Element } from "domhandler";
import { BOLD_PROMINENCE, HEADING_PROMINENCE, type TextRun } from "../layout/text-run";
import type { ClassHints } from "./class-hints";

/** How an element shows its text. Like elements under like ancestors share one object. */
export interface Presentation extends Pick<
  TextRun,
  "style" | "prominence" | "roleHint" | "isControl" | "depth"
> {
  /** A `formatting` element changes only how text looks, and adds no level to the tree. */
  display: "none" | "formatting" | "inline" | "block";
  /** The tag and first class of the nearest structural element, for its children's styles. */
  selector: string;
  /** Whether a `footer` here belongs to a section or card, not to the page. */
  isInContent: boolean;
  isInPageHeader: boolean;
  children: Map<string, Presentation>;
}

/** What, besides its tag and classes, decides an element's presentation. */
interface Traits {
  /** Font declarations, or a table cell's column. */
  variation: string;
  /** A button or a link that leaves the page, a `span` that only formats, or a container of blocks. */
  kind: "" | "control" | "formatting" | "container";
}

function createTagSet(tags: string): Set<string> {
  return new Set(tags.split(" "));
}

const SKIPPED_TAGS = createTagSet(
  "title script style svg template iframe select textarea nav del s strike rt",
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
const MAX_PAGE_HEADER_DEPTH = 4;
const FONT_DECLARATION = /(?:font-size|font-weight|font-style|(?<!-)color) ?:[^;]+|line-through/g;
const BOLD_DECLARATION = /font-weight ?: ?(?:bold|[6-9]00)/;

export function createRootPresentation(elements: readonly Element[]): Presentation {
  const hasCardFooters = elements.filter(({ name }) => name === "footer").length > 2;
  return {
    display: "block",
    style: "",
    selector: "",
    prominence: 0,
    roleHint: null,
    isControl: false,
    depth: 0,
    isInContent: hasCardFooters,
    isInPageHeader: false,
    children: new Map(),
  };
}

function getKind({ name, attribs, children }: Element): Traits["kind"] {
  if (FORMATTING_TAGS.has(name)) return "formatting";
  const isPlainSpan = name === "span" && !attribs.class;
  if (isPlainSpan && attribs.style !== undefined) return "formatting";
  let blockCount = 0;
  for (const child of children) {
    if (!isTag(child) || INLINE_TAGS.has(child.name) || FORMATTING_TAGS.has(child.name)) continue;
    if (child.name === "br" && isPlainSpan) return "formatting";
    if (child.name !== "br" && ++blockCount > 1) return "container";
  }
  const leavesPage = name === "a" && !attribs.href?.startsWith("#");
  return leavesPage || name === "button" ? "control" : "";
}

function getVariation({ name, attribs }: Element, siblingIndex: number): string {
  const font = attribs.style?.match(FONT_DECLARATION)?.join() ?? "";
  if (name === "td") return `${siblingIndex}:${attribs.colspan ?? ""}${font}`;
  return name === "font" ? `${font}${attribs.size ?? ""}${attribs.color ?? ""}` : font;
}

function getDisplay(
  parent: Presentation,
  tag: string,
  hints: ClassHints,
  { kind, variation }: Traits,
): Presentation["display"] {
  if (SKIPPED_TAGS.has(tag) || (tag === "footer" && !parent.isInContent)) return "none";
  // A list in the page's header is navigation, even if it features a few products.
  if (tag === "ul" && parent.isInPageHeader) return "none";
  if (hints.isIgnored && tag !== "body") return "none";
  if (variation.includes("line-through")) return "none";
  if (kind === "formatting") return kind;
  return INLINE_TAGS.has(tag) ? "inline" : "block";
}

function createPresentation(
  parent: Presentation,
  tag: string,
  hints: ClassHints,
  traits: Traits,
): Presentation {
  const { kind, variation } = traits;
  const isBold = hints.isBold || BOLD_DECLARATION.test(variation);
  const ownProminence = TAG_PROMINENCE.get(tag) ?? (isBold ? BOLD_PROMINENCE : 0);
  const prominence = tag === "small" ? 0 : Math.max(parent.prominence, ownProminence);
  // A hint describes one piece of text, so it does not pass through a container of several.
  const roleHint = kind === "container" ? null : (hints.roleHint ?? parent.roleHint);
  const isInContent = parent.isInContent || CONTENT_TAGS.has(tag);
  let { style, selector, depth } = parent;
  if (kind === "formatting") {
    const format = ` ${tag === "b" ? "strong" : tag}${hints.sharedNames}${variation}`;
    if (!style.includes(format) && format !== " font" && format !== " span") style += format;
  } else {
    style = `${selector}>${tag}.${hints.sharedNames}${variation}${prominence}${roleHint ?? ""}`;
    // Numbered classes, such as `row-5`, would give every sibling's children their own style.
    selector = `${tag}${tag === "td" ? variation : ""}.${hints.sharedNames.split(/[.\d]/, 1).join()}`;
    depth++;
  }
  return {
    display: getDisplay(parent, tag, hints, traits),
    style,
    selector,
    prominence,
    roleHint,
    isControl: parent.isControl || kind === "control",
    depth,
    isInContent,
    isInPageHeader:
      !isInContent &&
      (parent.isInPageHeader || (tag === "header" && depth <= MAX_PAGE_HEADER_DEPTH)),
    children: new Map(),
  };
}

export function getPresentation(
  parent: Presentation,
  element: Element,
  siblingIndex: number,
  getClassHints: (classAttribute: string) => ClassHints,
): Presentation {
  const classAttribute = element.attribs.class ?? "";
  const kind = getKind(element);
  const variation = getVariation(element, siblingIndex);
  const key = element.name + (classAttribute && `.${classAttribute}`) + kind + variation;
  let presentation = parent.children.get(key);
  if (!presentation) {
    presentation = createPresentation(parent, element.name, getClassHints(classAttribute), {
      kind,
      variation,
    });
    parent.children.set(key, presentation);
  }
  return presentation;
}
