import { z } from "zod";
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../common/scalar.schema";
import { languageSchema } from "../language/language.schema";
import { TABLE_CODE_LENGTH } from "../table/table.entity";
import { parseContact } from "./contact.rules";
import { RESERVATION_LIMITS } from "./reservation.rules";

/** Only the guest sets `cancelled`. */
const RESERVATION_STATUSES = ["new", "accepted", "declined", "cancelled"] as const;

/** `past` has the earlier days, the others have the rest. `declined` includes cancellations. */
export const RESERVATION_LISTS = ["new", "accepted", "declined", "past"] as const;

/** A random value that the guest's browser generates. */
export const reservationTokenSchema = z
  .string()
  .min(32)
  .max(64)
  .regex(/^[\w-]+$/);

export const reservationRequestSchema = z.object({
  /** Becomes the private link. A repeated token creates nothing, and may correct its request. */
  token: reservationTokenSchema,
  /** Identifies the browser to the rate limit, and is not stored with the reservation. */
  browserKey: reservationTokenSchema,
  venueId: idSchema,
  tableCode: createTextSchema(TABLE_CODE_LENGTH).optional(),
  name: createRequiredTextSchema(RESERVATION_LIMITS.nameLength, "Enter a name"),
  contact: createTextSchema(RESERVATION_LIMITS.contactLength)
    .transform((text) => parseContact(text)?.value)
    .pipe(z.string("Enter an e-mail address or a phone number")),
  partySize: z.int().min(RESERVATION_LIMITS.minPartySize).max(RESERVATION_LIMITS.maxPartySize),
  /** Without an offset, a time on the venue's clock. */
  at: z.iso
    .datetime({ local: true, offset: true })
    .refine((at) => at.startsWith("2"), "Choose a year from 2000 to 2999"),
  note: createTextSchema(RESERVATION_LIMITS.noteLength).default(""),
  lang: languageSchema,
});

export const reservationSchema = z.object({
  id: idSchema,
  venueId: idSchema,
  /** The table whose code the guest scanned. */
  tableId: idSchema.nullable(),
  tableLabel: z.string().nullable(),
  name: z.string(),
  contact: z.string(),
  partySize: z.int(),
  at: timestampSchema,
  note: z.string(),
  status: z.enum(RESERVATION_STATUSES),
  /** What the venue wrote with its answer. */
  message: z.string(),
  lang: languageSchema,
  statusUrl: z.string(),
  createdAt: timestampSchema,
});

export const reservationAnswerSchema = z.object({
  status: z.enum(["accepted", "declined"]),
  message: createTextSchema(RESERVATION_LIMITS.messageLength).default(""),
  /** The status that the caller saw. The answer is refused with 409 if it has changed since. */
  expectedStatus: z.enum(RESERVATION_STATUSES).default("new"),
});

export const reservationPageSchema = z.object({
  reservations: z.array(reservationSchema),
  /** The accepted guests of each whole day on this page, by its date on the venue's clock. */
  coversByDate: z.record(z.string(), z.int()),
  hasMore: z.boolean(),
});

export const reservationSummarySchema = z.object({
  pendingCount: z.int(),
  /** The pending request that arrived last. */
  latestRequest: reservationSchema.nullable(),
  /** The time of the last request, answer or cancellation. */
  changedAt: timestampSchema.nullable(),
});

export type ReservationStatus = (typeof RESERVATION_STATUSES)[number];
export type ReservationListName = (typeof RESERVATION_LISTS)[number];
export type ReservationRequest = z.infer<typeof reservationRequestSchema>;
export type Reservation = z.infer<typeof reservationSchema>;
export type ReservationAnswer = z.infer<typeof reservationAnswerSchema>;
export type ReservationPage = z.infer<typeof reservationPageSchema>;
export type ReservationSummary = z.infer<typeof reservationSummarySchema>;
