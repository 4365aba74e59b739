import { isTag, type Element } from "domhandler";
import { BOLD_PROMINENCE, HEADING_PROMINENCE, type TextRun } from "../layout/text-run";
import { getClassNames, type ClassHints } from "./class-hints";

/** How an element shows its text. Like elements under like ancestors share one object. */
export interface Presentation extends Pick<
  TextRun,
  "style" | "prominence" | "roleHint" | "isControl" | "depth"
> {
  /** A `formatting` element changes only how text looks, and adds no level to the tree. */
  display: "none" | "formatting" | "inline" | "block";
  /** The tag and first class of the nearest structural element, for its children's styles. */
  selector: string;
  /** Whether a `footer` or `nav` here belongs to a section or card, not to the page. */
  isInContent: boolean;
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
  "title script style svg template iframe select textarea del s strike rt rss feed",
);
const FORMATTING_TAGS = createTagSet("b strong i em u font big mark abbr ins bdi wbr sup sub");
const INLINE_TAGS = createTagSet("span a small label img picture source time data noscript");
const CONTENT_TAGS = createTagSet("main article section li");
/** The prominence of an `h1`. */
export const TITLE_PROMINENCE = HEADING_PROMINENCE + 5 * 0.25;
const TAG_PROMINENCE = new Map([
  ...[1, 2, 3, 4, 5, 6].map(
    (level, index) => [`h${level}`, TITLE_PROMINENCE - index * 0.25] as const,
  ),
  ...["caption", "legend", "summary", "lh"].map((tag) => [tag, 2.4] as const),
  ...["b", "strong", "th", "dt", "big"].map((tag) => [tag, BOLD_PROMINENCE] as const),
]);
const FONT_DECLARATION = /(?:font-size|font-weight|font-style|(?<!-)color) ?:[^;]+|line-through/g;
const TEXT_DECLARATION = /^(?:font-|color|letter-spacing|text-decoration)/;
const BOLD_DECLARATION = /font-weight ?: ?(?:bold|[6-9]00)/;
const SMALL_FONT_DECLARATION = /font-size ?: ?1[0-5](?:\.\d+)?px/;
/** At least 22px, 16pt or 1.4em, or size 5 of a `font` element. */
const LARGE_FONT_DECLARATION =
  /font-size ?: ?(?:(?:2[2-9]|[3-9]\d)[.\d]*px|(?:1[6-9]|[2-9]\d)[.\d]*pt|(?:1\.[4-9]|[2-9])[.\d]*r?em|x+-large)|size=(?:[5-7]|\+[2-4])/;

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
    children: new Map(),
  };
}

function getKind({ name, attribs, children }: Element, parent: Presentation): Traits["kind"] {
  if (FORMATTING_TAGS.has(name)) return "formatting";
  const isPlainSpan = name === "span" && !attribs.class;
  if (
    name === "span" &&
    attribs.style !== undefined &&
    (isPlainSpan || TEXT_DECLARATION.test(attribs.style))
  )
    return "formatting";
  // Word processors split formatted text into spans at any word.
  if (isPlainSpan && parent.display === "formatting") return "formatting";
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
  const size = attribs.size ? `size=${attribs.size}` : "";
  return name === "font" ? `${font}${size}${attribs.color ?? ""}` : font;
}

function getDisplay(
  parent: Presentation,
  tag: string,
  hints: ClassHints,
  { kind, variation }: Traits,
): Presentation["display"] {
  if (SKIPPED_TAGS.has(tag) || ((tag === "footer" || tag === "nav") && !parent.isInContent))
    return "none";
  if (hints.isIgnored && tag !== "body") return "none";
  if (variation.includes("line-through")) return "none";
  if (kind === "formatting") return kind;
  return INLINE_TAGS.has(tag) ? "inline" : "block";
}

function getFontProminence(declarations: string): number {
  if (LARGE_FONT_DECLARATION.test(declarations)) return HEADING_PROMINENCE;
  return BOLD_DECLARATION.test(declarations) ? BOLD_PROMINENCE : 0;
}

function createPresentation(
  parent: Presentation,
  tag: string,
  hints: ClassHints,
  traits: Traits,
): Presentation {
  const { kind, variation } = traits;
  const ownProminence = Math.max(
    TAG_PROMINENCE.get(tag) ?? 0,
    hints.prominence,
    getFontProminence(variation),
  );
  // Rich-text editors let body text keep a heading's tag, and only reduce its size.
  const isReduced =
    tag === "small" ||
    (kind === "formatting" &&
      SMALL_FONT_DECLARATION.test(variation) &&
      parent.prominence >= HEADING_PROMINENCE);
  const prominence = Math.max(isReduced ? 0 : parent.prominence, ownProminence);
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
    children: new Map(),
  };
}

export function getPresentation(
  parent: Presentation,
  element: Element,
  siblingIndex: number,
  getClassHints: (classAttribute: string) => ClassHints,
): Presentation {
  const classAttribute = getClassNames(element);
  const { role, "aria-level": level = "2" } = element.attribs;
  const tag = role === "heading" ? `h${level}` : element.name;
  const kind = getKind(element, parent);
  const variation = getVariation(element, siblingIndex);
  const key = tag + (classAttribute && `.${classAttribute}`) + kind + variation;
  let presentation = parent.children.get(key);
  if (!presentation) {
    presentation = createPresentation(parent, tag, getClassHints(classAttribute), {
      kind,
      variation,
    });
    parent.children.set(key, presentation);
  }
  return presentation;
}
