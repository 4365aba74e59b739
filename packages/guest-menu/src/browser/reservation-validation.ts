import {
  getLatestReservationDate,
  normalizeTypedText,
  parseContact,
  RESERVATION_LIMITS,
} from "@cloche/domain";
import type { GuestMessages } from "../locales/en";
import type { ReservationField } from "../page/page-contract";

export type FieldValues = Record<ReservationField, string>;

/** A message with the numbers for its placeholders. Without `field`, it concerns the whole form. */
export interface FormError {
  field?: ReservationField;
  message: keyof GuestMessages["reservationErrors"];
  min?: number;
  max?: number;
}

const REQUIRED_FIELDS = ["name", "contact", "date", "time"] as const;
const TEXT_FIELDS = ["name", "contact", "note"] as const;

export function parsePartySize(text: string): number {
  return Number(normalizeTypedText(text));
}

/** `localNow` is `YYYY-MM-DDTHH:MM` on the venue's clock. A field's first error is the one to show. */
export function findFormErrors(values: FieldValues, localNow: string): FormError[] {
  const errors: FormError[] = [];
  for (const field of REQUIRED_FIELDS) {
    if (!values[field]) errors.push({ field, message: "required" });
  }
  for (const field of TEXT_FIELDS) {
    const max = RESERVATION_LIMITS[`${field}Length`];
    if (values[field].length > max) errors.push({ field, message: "tooLong", max });
  }
  if (!parseContact(values.contact)) errors.push({ field: "contact", message: "invalidContact" });

  const { date, time } = values;
  const today = localNow.slice(0, 10);
  if (`${date}T${time}` <= localNow) {
    errors.push({ field: date === today ? "time" : "date", message: "pastTime" });
  }
  if (date > getLatestReservationDate(today))
    errors.push({ field: "date", message: "distantDate" });

  const { minPartySize: min, maxPartySize: max } = RESERVATION_LIMITS;
  const partySize = parsePartySize(values.partySize);
  if (!Number.isInteger(partySize) || partySize < min || partySize > max) {
    errors.push({ field: "partySize", message: "invalidPartySize", min, max });
  }
  return errors;
}
