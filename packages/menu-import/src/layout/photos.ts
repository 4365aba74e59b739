import { findMaxBy } from "../collections";
import type { Card } from "./cards";
import { getCommonDepth, type Token } from "./text-run";

const JPEG_FILE = /\.jpe?g\b/i;
const MAX_PHOTO_DISTANCE = 4;

function isImage({ kind, roleHint }: Token): boolean {
  return kind === "image" && roleHint !== "badge";
}

/** The images on one side of a card, between it and its neighbour or heading. */
interface AdjacentImages {
  /** Those in an element that holds the card and no other. */
  wrapped: Token[];
  /** Those in the element that lists the cards. */
  listed: Token[];
  isBetweenCards: boolean;
}

function listAdjacentImages(
  tokens: readonly Token[],
  cards: readonly Card[],
  headings: ReadonlyMap<Card, Token>,
  direction: 1 | -1,
): AdjacentImages[] {
  // Rounding drops the fractions for a shared line and for a blank line.
  const getElementDepth = (indexA: number, indexB: number): number =>
    Math.ceil(getCommonDepth(tokens, indexA, indexB) - 0.5);
  return cards.map((card, index) => {
    const previous = cards[index - 1];
    const next = cards[index + 1];
    const listDepth = Math.max(
      previous ? getElementDepth(previous.end, card.start) : 0,
      next ? getElementDepth(card.end, next.start) : 0,
    );
    const heading = direction === 1 ? next && headings.get(next) : headings.get(card);
    const edge = direction === 1 ? card.end : card.start;
    const limit = heading?.index ?? (direction === 1 ? next?.start : previous?.end);
    const images: AdjacentImages = {
      wrapped: [],
      listed: [],
      isBetweenCards: !heading && limit !== undefined,
    };
    for (let distance = 1; distance <= MAX_PHOTO_DISTANCE; distance++) {
      const token = tokens[edge + distance * direction];
      if (!token || token.index === limit) break;
      if (!isImage(token)) continue;
      const depth = getElementDepth(token.index, card.name.index);
      if (depth > listDepth) images.wrapped.push(token);
      else if (depth === listDepth) images.listed.push(token);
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
  const sides = ([-1, 1] as const).map((direction) =>
    listAdjacentImages(tokens, cards, headings, direction),
  );
  const hasListed = ({ listed }: AdjacentImages): boolean => listed.length > 0;
  const side = findMaxBy(sides, (all) => all.filter(hasListed).length) ?? [];
  // Images that stand only beside headings illustrate their categories.
  const betweenCount = side.filter((images) => hasListed(images) && images.isBetweenCards).length;
  const usesListedImages = betweenCount > Math.max(1, cards.length * 0.15);
  return cards.map(({ start, end }, index) => {
    const images = tokens.slice(start, end + 1).filter(isImage);
    if (images.length > 0) return images;
    const listedImages = (usesListedImages && side[index]?.listed) || [];
    return [...sides.flatMap((all) => all[index]?.wrapped ?? []), ...listedImages];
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
