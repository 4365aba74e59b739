import type { Element } from "domhandler";
import { groupBy } from "../collections";

const LANGUAGE_TAG = /^([a-z]{2})(?:-\w+)?$/;
const LANGUAGE_CLASS = /(?:^| )lang[-_]+([a-z]{2})(?: |$)/;

function getLanguage({ attribs }: Element): string | undefined {
  for (const name in attribs) {
    if (name === "lang" || name.startsWith("data-lang"))
      return LANGUAGE_TAG.exec(attribs[name] ?? "")?.[1];
  }
  return attribs.class && LANGUAGE_CLASS.exec(attribs.class)?.[1];
}

/** Finds the elements that repeat a sibling in a language other than the page's. */
export function findTranslations(elements: readonly Element[]): Set<Element> {
  const labelled = elements.filter(getLanguage);
  const pageLanguage = labelled[0] && getLanguage(labelled[0]);
  const siblingLists = groupBy(labelled, (element) => element.parent).values();
  return new Set(
    [...siblingLists].flatMap((siblings) => {
      const original = siblings.find((element) => getLanguage(element) === pageLanguage);
      return siblings.filter(
        (element) => element.name === original?.name && getLanguage(element) !== pageLanguage,
      );
    }),
  );
}
