import { z } from "zod";
import { LIMITS } from "../common/limits";
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "../common/scalar.schema";
import { languageSchema } from "../language/language.schema";
import { ROLES } from "../permission/permission.rules";
import { PLANS } from "../plan/plan.rules";
import { currencySchema } from "../price/price.schema";
import { timeZoneSchema, weeklyWindowSchema } from "../schedule/schedule.entity";

export const VENUE_TYPES = ["restaurant", "cafe", "bar", "hotel"] as const;

export const venueSettingsSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, "Enter your venue's name"),
  type: z.enum(VENUE_TYPES),
  defaultLang: languageSchema,
  timeZone: timeZoneSchema,
  currency: currencySchema,
  address: createTextSchema(LIMITS.addressLength),
  phone: createTextSchema(LIMITS.phoneLength),
  /** Empty when not set. A day in several windows has split service. */
  openingHours: z.array(weeklyWindowSchema).max(LIMITS.openingPeriods),
  acceptsReservations: z.boolean(),
});

export const venueSchema = venueSettingsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  slug: z.string(),
  /** The guest page of the whole venue. */
  url: z.string(),
  plan: z.enum(PLANS),
  planRenewsAt: timestampSchema.nullable(),
  genUsed: z.int(),
  genPeriodStart: timestampSchema,
  credits: z.int(),
  /** Increases with every write to the venue's data. */
  revision: z.int(),
});

/** A venue with the signed-in user's role in it. */
export const userVenueSchema = venueSchema.extend({ role: z.enum(ROLES) });

export const venuePatchSchema = venueSettingsSchema.partial();

export const venueCreationSchema = venueSettingsSchema
  .pick({ name: true, type: true, defaultLang: true, timeZone: true, currency: true })
  .extend({ id: idSchema });

export type VenueType = (typeof VENUE_TYPES)[number];
export type VenueSettings = z.infer<typeof venueSettingsSchema>;
export type Venue = z.infer<typeof venueSchema>;
export type UserVenue = z.infer<typeof userVenueSchema>;
export type VenuePatch = z.infer<typeof venuePatchSchema>;
export type VenueCreation = z.infer<typeof venueCreationSchema>;

/** The settings that the patch rules of menus, categories, products and campaigns read. */
export type VenueLocale = Pick<Venue, "defaultLang" | "timeZone" | "currency">;
