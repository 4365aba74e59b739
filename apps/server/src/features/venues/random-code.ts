import { randomInt } from "node:crypto";

/** No vowels, so that no word appears, and no characters that look alike in print. */
const CODE_ALPHABET = "23456789bcdfghjkmnpqrstvwxyz";

export function generateRandomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}
