import { z } from "zod";
import { idSchema } from "../common/scalar.schema";
import { languageSchema } from "../language/language.schema";
import { countDays } from "../schedule/calendar.rules";

const MAX_REPORT_DAYS = 366;

const dateSchema = z.iso
  .date()
  .refine((date) => /^(19|2\d)/.test(date), "Choose a year from 1900 to 2999");

export const reportQuerySchema = z
  .object({ from: dateSchema, to: dateSchema, menuId: idSchema.optional() })
  .refine(({ from, to }) => from <= to, "Choose a last day on or after the first")
  .refine((range) => countDays(range) <= MAX_REPORT_DAYS, `Choose at most ${MAX_REPORT_DAYS} days`);

const productCountsSchema = z.object({ itemViews: z.int(), modelViews: z.int(), arViews: z.int() });

const totalsSchema = productCountsSchema.extend({
  views: z.int(),
  searches: z.int(),
});

const trafficSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  totals: totalsSchema,
  /** Without the days that are not over yet, or their counterparts in the previous range. */
  comparableTotals: totalsSchema,
  /** One entry for every day. */
  views: z.array(z.object({ date: z.string(), count: z.int() })),
  /** Views in each of the 24 hours. */
  peakHours: z.array(z.object({ hour: z.int(), count: z.int() })),
});

const reportProductSchema = z.object({ productId: idSchema, menuId: idSchema, name: z.string() });

/** Dates and hours are on the venue's clock. Rankings start with the highest count. */
export const reportSchema = trafficSchema.extend({
  /** The range of equal length before `from`. */
  previous: trafficSchema,
  topProducts: z.array(reportProductSchema.extend(productCountsSchema.shape)),
  /** The first of the `unopenedProductCount` published products that no guest opened. */
  unopenedProducts: z.array(reportProductSchema),
  unopenedProductCount: z.int(),
  noResultSearches: z.array(z.object({ query: z.string(), count: z.int() })),
  languages: z.array(z.object({ lang: languageSchema, count: z.int() })),
});

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type ReportTotals = z.infer<typeof totalsSchema>;
export type ReportTraffic = z.infer<typeof trafficSchema>;
export type ReportProduct = z.infer<typeof reportProductSchema>;
export type AnalyticsReport = z.infer<typeof reportSchema>;
