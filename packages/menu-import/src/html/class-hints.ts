import type { Element } from "domhandler";
import { createCounter, groupBy, memoize } from "../collections";
import { BOLD_PROMINENCE, HEADING_PROMINENCE, type RoleHint } from "../layout/text-run";

/** What a `class` attribute says about its element, in the words that web authors share. */
export interface ClassHints {
  /** The class names that other elements also have. Page builders add a unique one to each. */
  sharedNames: string;
  roleHint: RoleHint | null;
  prominence: number;
  isIgnored: boolean;
}

/** The last word of a class name says what the element is: `menu-item-title` is a title. */
const ROLE_PATTERNS: [RoleHint, RegExp][] = [
  ["price", /(?:price|preis|prix|precio|preco|prezzo|prijs|pris|cena|cost|amount)(?: |$)/],
  ["description", /(?:\bdes|desc|descr|description|ingredients?|note|excerpt)(?: |$)/],
  [
    "badge",
    /(?:badge|(?<!heading.|title.|price.|[a-z])tags?|ribbon|allergens?|rating|eyebrow|kicker)(?: |$)/,
  ],
  [
    "heading",
    /(?:section|category|categorie|cat|group)[-_]*(?:title|name|heading)(?: |$)|(?:^|[-_])category$/,
  ],
  [
    "name",
    /(?<!sub[-_]?)(?:name|item[-_]+heading|title|titel|titre|titulo|nombre|nome|naam|nazev)(?: |$)/,
  ],
  ["control", /(?:\bbtn|\bbutton)(?: |$)/],
];
/** The names that CSS frameworks give to large and to bold text. */
const PROMINENCE_PATTERNS: [number, RegExp][] = [
  [HEADING_PROMINENCE, /(?:^| )(?:h[1-6]|display-\d|fs-[1-3]|text-[2-9]xl)(?: |$)/],
  [BOLD_PROMINENCE, /bold\b/],
];
/** Text for screen readers only, ligature icons, and prices that no longer apply. */
const IGNORED =
  /\b(?:sr-only|visually-?hidden|screen-reader-text|screen-only|material-(?:icons|symbols)|line-through|strike-?through|(?:old|was|original|compare(?:[-_]at)?|cut)[-_]?price|(?<![-_])(?:old|strike)|price[-_]+(?:old|was|original|compare)|breadcrumbs?)(?: |$|-outlined)/;
/** What CSS modules append to a class name, as in `Card_title__x7Yz2`. */
const MODULE_HASH = /__(?=[\w-]{0,4}[A-Z\d])[\w-]{5}(?= |$)|_[a-z\d]{5}_\d+(?= |$)/g;
/** Positions, states, spacing and animations, in which otherwise equal siblings differ. */
const VARYING_CLASS =
  /^(?:odd|even|first|last|active|show|hidden|[mp][tblrsexy]?-?\d+|(?:fade|slide|zoom|delay|animate).*)$/i;

/** Returns the class names of `element`, and the name that tests know it by where classes are hashed. */
export function getClassNames({ attribs }: Element): string {
  const testName = attribs["data-testid"] ?? attribs["data-hook"] ?? attribs.itemprop;
  const classNames = attribs.class ?? "";
  return testName && !/\d/.test(testName) ? `${classNames} ${testName}` : classNames;
}

/** Returns what class names that hold a record's ID, such as `post-207`, have in common. */
function getIdFamily(name: string): string {
  return name.replace(/\d{3,}$/, "");
}

/** Returns a function that gives the hints in the `class` attribute of one of `elements`. */
export function createClassHintReader(
  elements: readonly Element[],
): (classAttribute: string) => ClassHints {
  const useCounts = new Map<string, number>();
  for (const [classAttribute, { length }] of groupBy(
    elements,
    (element) => element.attribs.class,
  )) {
    if (!classAttribute || !/\d/.test(classAttribute)) continue;
    for (const name of classAttribute.split(/\s+/))
      useCounts.set(name, (useCounts.get(name) ?? 0) + length);
  }
  const countIdFamily = createCounter([...useCounts.keys()].map(getIdFamily));
  const isShared = (name: string): boolean =>
    !VARYING_CLASS.test(name) &&
    (!/\d/.test(name) ||
      (useCounts.get(name) ?? 0) > Math.max(2, countIdFamily(getIdFamily(name))));
  return memoize((classAttribute) => {
    const names = classAttribute.split(/\s+/);
    const text = names.join(" ").replace(MODULE_HASH, "").toLowerCase();
    return {
      sharedNames: names.filter(isShared).join("."),
      roleHint: ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
      prominence: PROMINENCE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 0,
      isIgnored: IGNORED.test(text),
    };
  });
}
