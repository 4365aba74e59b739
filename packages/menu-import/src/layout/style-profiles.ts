import { createCounter, getRatio, groupBy } from "../collections";
import { findListHeight, type Token } from "./text-run";
import { isUppercase } from "./text-shape";

/** How a document uses one style in which product names are written. */
export interface StyleProfile {
  nameCount: number;
  /** Fraction of the style's text that names a product. */
  nameRatio: number;
  /** Fraction of its names that differ from each other. Options such as "Chicken" repeat. */
  distinctRatio: number;
  uppercaseRatio: number;
  /** Levels from a name up to the element that lists its siblings, or `null` without siblings. */
  listHeight: number | null;
}

export type StyleProfiles = ReadonlyMap<string, StyleProfile>;

/**
 * Names in a scattered style, such as each category's first or those with a numbered class, are in
 * the same lists as the other names at their depth. Options, which repeat their text, are not.
 */
function shareListHeights(
  tokens: readonly Token[],
  profiles: StyleProfiles,
  names: readonly Token[],
): void {
  if (profiles.size < 2) return;
  const countAdjacent = createCounter(
    names.filter(({ style }, index) => style === names[index + 1]?.style).map(({ style }) => style),
  );
  const variedNames = names.filter(({ style }) => (profiles.get(style)?.distinctRatio ?? 0) > 0.5);
  for (const peers of groupBy(variedNames, (name) => `${name.depth} ${name.prominence}`).values()) {
    const sharedHeight =
      findListHeight(
        tokens,
        peers.map(({ index }) => index),
      ) ?? Infinity;
    for (const { style } of peers) {
      const profile = profiles.get(style);
      if (profile?.listHeight && countAdjacent(style) < profile.nameCount / 2)
        profile.listHeight = Math.min(profile.listHeight, sharedHeight);
    }
  }
}

export function createStyleProfiles(
  tokens: readonly Token[],
  names: readonly Token[],
): StyleProfiles {
  const textsByStyle = groupBy(
    tokens.filter((token) => token.kind === "text"),
    (token) => token.style,
  );
  const profiles = new Map<string, StyleProfile>();
  for (const [style, styleNames] of groupBy(names, (name) => name.style)) {
    profiles.set(style, {
      nameCount: styleNames.length,
      nameRatio: styleNames.length / (textsByStyle.get(style)?.length ?? 1),
      distinctRatio: new Set(styleNames.map((name) => name.text)).size / styleNames.length,
      uppercaseRatio: getRatio(styleNames, (name) => isUppercase(name.text)),
      listHeight: findListHeight(
        tokens,
        styleNames.map((name) => name.index),
      ),
    });
  }
  shareListHeights(tokens, profiles, names);
  return profiles;
}
