import type { Element } from "domhandler";
import { groupBy, memoize } from "../collections";
import type { RoleHint } from "../layout/text-run";

/** What a `class` attribute says about its element, in the words that web authors share. */
export interface ClassHints {
  /** The class names that other elements also have. Page builders add a unique one to each. */
  sharedNames: string;
  roleHint: RoleHint | null;
  isBold: boolean;
  isIgnored: boolean;
}

/** The last word of a class name says what the element is: `menu-item-title` is a title. */
const ROLE_PATTERNS: [RoleHint, RegExp][] = [
  ["price", /(?:price|preis|prix|precio|preco|prezzo|prijs|pris|cena|cost|amount)(?: |$)/],
  ["description", /(?:\bdes|desc|descr|description|ingredients?|note|excerpt)(?: |$)/],
  ["badge", /(?:badge|\btags?|_tags?|ribbon|allergens?|rating|eyebrow|kicker)(?: |$)/],
  ["heading", /(?:section|category|categorie|cat|group)[-_]*(?:title|name|heading)(?: |$)/],
  ["name", /(?<!sub[-_]?)(?:name|title|titel|titre|titulo|nombre|nome|naam|nazev)(?: |$)/],
  ["control", /(?:\bbtn|\bbutton)(?: |$)/],
];
const BOLD = /bold\b/;
/** Text for screen readers only, ligature icons, and prices that no longer apply. */
const IGNORED =
  /\b(?:sr-only|visually-?hidden|screen-reader-text|material-(?:icons|symbols)|line-through|old[-_]?price|price[-_]+old|breadcrumbs?)(?: |$|-outlined)/;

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
  return memoize((classAttribute) => {
    const names = classAttribute.split(/\s+/);
    const text = names.join(" ").toLowerCase();
    return {
      sharedNames: names
        .filter((name) => !/\d/.test(name) || (useCounts.get(name) ?? 0) > 2)
        .join("."),
      roleHint: ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
      isBold: BOLD.test(text),
      isIgnored: IGNORED.test(text),
    };
  });
}
