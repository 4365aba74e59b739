import { hash, randomBytes } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

/** Only this digest is stored. A token has 256 random bits, so it needs no salt or slow hash. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}
