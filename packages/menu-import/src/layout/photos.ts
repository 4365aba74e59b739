import { findMaxBy, groupBy } from "../collections";
import type { Card } from "./cards";
import { getCommonDepth, type Token } from "./text-run";

const JPEG_FILE = /\.jpe?g\b/i;
const MAX_PHOTO_DISTANCE = 4;

function isImage({ kind, roleHint }: Token): boolean {
  return kind === "image" && roleHint !== "badge";
}

/** Lists the images between each card and its neighbour or heading on one side, nearest first. */
function listAdjacentImages(
  tokens: readonly Token[],
  cards: readonly Card[],
  headings: ReadonlyMap<Card, Token>,
  direction: 1 | -1,
): Token[][] {
  const headingTokens = new Set(headings.values());
  return cards.map((card, index) => {
    const edge = direction === 1 ? card.end : card.start;
    const limit = direction === 1 ? cards[index + 1]?.start : cards[index - 1]?.end;
    const images: Token[] = [];
    for (let distance = 1; distance <= MAX_PHOTO_DISTANCE; distance++) {
      const token = tokens[edge + distance * direction];
      if (!token || token.index === limit || headingTokens.has(token)) break;
      if (isImage(token)) images.push(token);
    }
    return images;
  });
}

/**
 * Lists the images of each card: its own, else those in an element that holds no other card and
 * those in the cards' list, on the side where more cards have one.
 */
function listCardImages(
  tokens: readonly Token[],
  cards: readonly Card[],
  headings: ReadonlyMap<Card, Token>,
): Token[][] {
  const gapDepths = cards.map((card, index) =>
    Math.round(getCommonDepth(tokens, cards[index - 1]?.end ?? -1, card.start)),
  );
  const sides = ([-1, 1] as const).map((direction) => {
    const imageLists = listAdjacentImages(tokens, cards, headings, direction);
    return cards.map((card, index) => {
      const listDepth = Math.max(gapDepths[index] ?? 0, gapDepths[index + 1] ?? 0);
      const images = groupBy(imageLists[index] ?? [], (image) =>
        Math.sign(
          Math.ceil(getCommonDepth(tokens, image.index, card.name.index) - 0.5) - listDepth,
        ),
      );
      const neighbour = cards[direction === 1 ? index + 1 : index];
      const isAtHeading = !neighbour || neighbour === cards[0] || headings.has(neighbour);
      return { own: images.get(1) ?? [], listed: images.get(0) ?? [], isAtHeading };
    });
  });
  const side =
    findMaxBy(sides, (all) => all.filter(({ listed }) => listed.length > 0).length) ?? [];
  // Images that stand only beside headings illustrate their categories.
  const betweenCount = side.filter(
    ({ listed, isAtHeading }) => listed.length > 0 && !isAtHeading,
  ).length;
  const usesListedImages = betweenCount > Math.max(1, cards.length * 0.15);
  return cards.map(({ start, end }, index) => {
    const images = tokens.slice(start, end + 1).filter(isImage);
    if (images.length > 0) return images;
    const listedImages = (usesListedImages && side[index]?.listed) || [];
    return [...sides.flatMap((all) => all[index]?.own ?? []), ...listedImages];
  });
}

/** Finds the photo of each card: its least shared image, unless that is an icon. */
export function findPhotoUrls(
  tokens: readonly Token[],
  cards: readonly Card[],
  headings: ReadonlyMap<Card, Token>,
): (string | null)[] {
  if (!tokens.some(isImage)) return [];
  const imageLists = listCardImages(tokens, cards, headings);
  const namesByUrl = new Map<string | null, Set<string>>();
  cards.forEach(({ name }, index) => {
    for (const { imageUrl } of imageLists[index] ?? [])
      namesByUrl.set(imageUrl, (namesByUrl.get(imageUrl) ?? new Set<string>()).add(name.text));
  });
  const countProducts = ({ imageUrl }: Token): number => namesByUrl.get(imageUrl)?.size ?? 0;
  // Unlike an icon's formats, JPEG cannot be transparent.
  const isJpeg = ({ imageUrl }: Token): boolean => JPEG_FILE.test(imageUrl ?? "");
  return cards.map(({ name }, index) => {
    const photos = imageLists[index]?.filter((image) => {
      const followsName = image.index > name.index && !(image.startsLine && isJpeg(image));
      if (followsName) return countProducts(image) <= 2;
      return isJpeg(image) || countProducts(image) <= Math.max(5, cards.length * 0.25);
    });
    const getScore = (photo: Token): number =>
      (isJpeg(photo) ? 0.5 : 0) - Math.max(2, countProducts(photo));
    return findMaxBy(photos ?? [], getScore)?.imageUrl ?? null;
  });
}
