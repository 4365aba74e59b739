import type { Element } from "domhandler";
import { groupBy } from "../collections";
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

export const NO_CLASS_HINTS: ClassHints = {
  sharedNames: "",
  roleHint: null,
  isBold: false,
  isIgnored: false,
};

/** Returns the hints for each distinct `class` attribute value among `elements`. */
export function indexClassHints(elements: readonly Element[]): Map<string | undefined, ClassHints> {
  const elementsByValue = groupBy(elements, (element) => element.attribs.class ?? "");
  const useCounts = new Map<string, number>();
  for (const [value, { length }] of elementsByValue) {
    for (const name of value.split(/\s+/)) useCounts.set(name, (useCounts.get(name) ?? 0) + length);
  }
  return new Map(
    [...elementsByValue.keys()].map((value) => {
      const names = value.split(/\s+/);
      const text = names.join(" ").toLowerCase();
      const hints = {
        sharedNames: names
          .filter((name) => !/\d/.test(name) || (useCounts.get(name) ?? 0) > 2)
          .join("."),
        roleHint: ROLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null,
        isBold: BOLD.test(text),
        isIgnored: IGNORED.test(text),
      };
      return [value, hints];
    }),
  );
}
