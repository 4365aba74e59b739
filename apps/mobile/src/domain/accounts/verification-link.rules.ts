import { VERIFICATION, verificationLinkSchema, type VerificationLink } from "@cloche/domain";

/** Accepts the mailed HTTPS link, and the `cloche://` link on the page that it opens. */
export function parseVerificationLink(url: string): VerificationLink | undefined {
  const [address = "", query] = url.split(/[?#]/);
  if (!address.endsWith(VERIFICATION.linkPath)) return undefined;
  const parameters = new URLSearchParams(query);
  const link = { purpose: parameters.get("purpose"), token: parameters.get("token") };
  return verificationLinkSchema.safeParse(link).data;
}
