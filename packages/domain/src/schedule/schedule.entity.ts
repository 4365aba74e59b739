import moment from "moment-timezone";
import { z } from "zod";

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Enter a time, like 11:30");

export const timeZoneSchema = z
  .string()
  .refine((name) => moment.tz.names().includes(name), "Choose a time zone");

/**
 * Day 0 is Sunday. `from` is inclusive, `to` is exclusive, and equal values mean all day. A window
 * that crosses midnight belongs to its starting day.
 */
export const weeklyWindowSchema = z.object({
  days: z.array(z.int().min(0).max(6)).min(1, "Choose at least one day").max(7),
  from: timeOfDaySchema,
  to: timeOfDaySchema,
});

/** `tz` records the venue's time zone at the last write. Evaluation uses the venue's current one. */
export const scheduleSchema = weeklyWindowSchema.extend({ tz: z.string() });

export type WeeklyWindow = z.infer<typeof weeklyWindowSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
