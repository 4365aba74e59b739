// The guest page's script includes this file, so it imports neither zod nor moment.

export const EVENT_LIMITS = { batchSize: 50, queryLength: 100 } as const;

/** An at sign, or six digits with only a phone number's separators between them. */
const PERSONAL_DATA_PATTERN = /@|(\p{Nd}[\s()./\p{Pd}\p{Cf}\u2212\u30fc]*){6}/u;

/** Whether `query` looks like an e-mail address or a phone number, or the start of one. */
export function isPersonalQuery(query: string): boolean {
  return PERSONAL_DATA_PATTERN.test(query.normalize("NFKC"));
}

/** Returns the form in which searches are counted together. */
export function normalizeQuery(query: string): string {
  return query.normalize().toLowerCase().replace(/\s+/g, " ").trim();
}
