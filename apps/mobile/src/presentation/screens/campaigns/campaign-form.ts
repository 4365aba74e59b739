import { campaignSchema, timestampSchema, type Campaign } from "@cloche/domain";
import moment from "moment-timezone";
import type { z } from "zod";

export type CampaignFormValues = Pick<Campaign, "title" | "endsAt" | "categoryId">;

export const DEFAULT_DAY_COUNT = 7;

export const END_PRESETS = [
  { label: "Tonight", dayCount: 0 },
  { label: "Tomorrow", dayCount: 1 },
  { label: "1 week", dayCount: DEFAULT_DAY_COUNT },
  { label: "4 weeks", dayCount: 28 },
];

/** Returns the last instant of the venue's day, `dayCount` days from now. */
export function getEndOfDay(dayCount: number, timeZone: string): string {
  return moment.tz(timeZone).add(dayCount, "days").endOf("day").toISOString();
}

/** An ended campaign can still be edited while it keeps its `savedEndsAt`. */
export function createCampaignFormSchema(
  savedEndsAt: string | undefined,
): z.ZodType<CampaignFormValues, CampaignFormValues> {
  return campaignSchema.pick({ title: true, categoryId: true }).extend({
    endsAt: timestampSchema.refine(
      (endsAt) => endsAt === savedEndsAt || new Date(endsAt) > new Date(),
      "Choose a time in the future",
    ),
  });
}
