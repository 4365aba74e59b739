import type { ErrorBody, ErrorCode } from "@cloche/domain";
import { getPageData } from "./page-data";
import { postJson } from "./post-json";
import { type FieldValues, type FormError, parsePartySize } from "./reservation-validation";
import { deleteStoredValue, readStoredValue, writeStoredValue } from "./storage";

const BROWSER_KEY_NAME = "reservation-browser";
const TIMEOUT_MS = 20_000;

const ERRORS_BY_CODE: Partial<Record<string, FormError>> = {
  rate_limited: { message: "rateLimited" },
  reservations_disabled: { message: "disabled" },
  time_in_past: { field: "time", message: "pastTime" },
  date_too_distant: { field: "date", message: "distantDate" },
} satisfies Partial<Record<ErrorCode, FormError>>;

/** Holds the tokens while the page is open, in case the browser blocks storage. */
const tokensByKey = new Map<string, string>();

/** `crypto.randomUUID` is missing on plain HTTP. */
function generateToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Creates the token at its first use, so a guest who only reads the menu stores no identifier. */
function getStoredToken(key: string): string {
  const storedToken = readStoredValue("localStorage", key);
  const token =
    typeof storedToken === "string" ? storedToken : (tokensByKey.get(key) ?? generateToken());
  tokensByKey.set(key, token);
  writeStoredValue("localStorage", key, token);
  return token;
}

function deleteStoredToken(key: string): void {
  tokensByKey.delete(key);
  deleteStoredValue("localStorage", key);
}

function getStatusPathKey(): string {
  return `reservation.${getPageData().venueId ?? ""}`;
}

/** Returns the private link of this browser's last request to the venue. */
export function findStoredStatusPath(): string | undefined {
  const path = readStoredValue("localStorage", getStatusPathKey());
  return typeof path === "string" ? path : undefined;
}

/** Never rejects. */
export async function sendReservationRequest(
  values: FieldValues,
): Promise<{ statusPath: string } | { error: FormError }> {
  const { name, contact, note, date, time } = values;
  // A date's token stays until a response confirms it. After a lost response, the server therefore
  // recognises the request, even if the guest has reloaded the page or edited the form.
  const tokenKey = `reservation-token.${getPageData().venueId ?? ""}.${date}`;
  const token = getStoredToken(tokenKey);
  const body = {
    token,
    browserKey: getStoredToken(BROWSER_KEY_NAME),
    venueId: getPageData().venueId,
    tableCode: /^\/t\/(\w+)/.exec(location.pathname)?.[1],
    name,
    contact,
    note,
    partySize: parsePartySize(values.partySize),
    at: `${date}T${time}`,
    lang: document.documentElement.lang,
  };

  // `AbortSignal.timeout` needs Safari 16.
  const controller = new AbortController();
  setTimeout(() => {
    controller.abort();
  }, TIMEOUT_MS);
  try {
    const response = await postJson("/reservations", body, { signal: controller.signal });
    if (!response.ok) {
      const { code } = (await response.json()) as ErrorBody;
      if (code !== "conflict") return { error: ERRORS_BY_CODE[code] ?? { message: "failed" } };
      // The token belongs to another guest's request, or to another visit.
      deleteStoredToken(tokenKey);
      return await sendReservationRequest(values);
    }
  } catch {
    return { error: { message: "failed" } };
  }
  deleteStoredToken(tokenKey);
  const statusPath = `/r/${token}`;
  writeStoredValue("localStorage", getStatusPathKey(), statusPath);
  return { statusPath };
}
