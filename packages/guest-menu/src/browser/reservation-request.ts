import type { ErrorBody, ErrorCode } from "@cloche/domain";
import { getPageData } from "./page-data";
import { postJson } from "./post-json";
import { type FieldValues, type FormError, parsePartySize } from "./reservation-validation";
import { readStoredValue, writeStoredValue } from "./storage";

const BROWSER_KEY_NAME = "reservation-browser";
const TIMEOUT_MS = 20_000;

const ERRORS_BY_CODE: Partial<Record<string, FormError>> = {
  rate_limited: { message: "rateLimited" },
  reservations_disabled: { message: "disabled" },
  time_in_past: { field: "time", message: "pastTime" },
  date_too_distant: { field: "date", message: "distantDate" },
} satisfies Partial<Record<ErrorCode, FormError>>;

/** Sending the same values again after a lost response repeats the token, and creates nothing. */
const unconfirmedTokens = new Map<string, string>();

let browserKey: string | undefined;

/** `crypto.randomUUID` is missing on plain HTTP. */
function generateToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Created by the first request, so a guest who only reads the menu stores no identifier. */
function getBrowserKey(): string {
  const storedKey = readStoredValue("localStorage", BROWSER_KEY_NAME);
  browserKey ??= typeof storedKey === "string" ? storedKey : generateToken();
  writeStoredValue("localStorage", BROWSER_KEY_NAME, browserKey);
  return browserKey;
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
  const valuesKey = JSON.stringify(values);
  const token = unconfirmedTokens.get(valuesKey) ?? generateToken();
  unconfirmedTokens.set(valuesKey, token);
  const body = {
    token,
    browserKey: getBrowserKey(),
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
      return { error: ERRORS_BY_CODE[code] ?? { message: "failed" } };
    }
  } catch {
    return { error: { message: "failed" } };
  }
  unconfirmedTokens.delete(valuesKey);
  const statusPath = `/r/${token}`;
  writeStoredValue("localStorage", getStatusPathKey(), statusPath);
  return { statusPath };
}
