import { DAY_MS } from "../common/durations";

export const PLANS = ["free", "premium"] as const;
export const GENERATION_SOURCES = ["allowance", "credit"] as const;

export type Plan = (typeof PLANS)[number];
export type GenerationSource = (typeof GENERATION_SOURCES)[number];

/** Record counts for the whole venue. */
export const FREE_PLAN_LIMITS = { menus: 1, categories: 1, products: 1 } as const;
export const GENERATIONS_PER_PERIOD = 6;
export const GENERATION_PERIOD_DAYS = 30;

const GENERATION_PERIOD_MS = GENERATION_PERIOD_DAYS * DAY_MS;

export type LimitedResource = keyof typeof FREE_PLAN_LIMITS;

/** What the paywall names, and `details.feature` of a `premium_required` error. */
export type PremiumFeature = LimitedResource | "publishing" | "import" | "generation";

export interface GenerationAccount {
  plan: Plan;
  genUsed: number;
  genPeriodStart: string | Date;
  credits: number;
}

export interface GenerationPeriod {
  startsAt: Date;
  endsAt: Date;
  usedCount: number;
  remainingCount: number;
}

/** Whether `plan` lets a venue grow to `totalCount` records of `resource`. */
export function isWithinPlanLimit(
  plan: Plan,
  resource: LimitedResource,
  totalCount: number,
): boolean {
  return plan === "premium" || totalCount <= FREE_PLAN_LIMITS[resource];
}

/** Returns the 30-day period, counted from `genPeriodStart`, that contains `now`. */
export function getGenerationPeriod(account: GenerationAccount, now: Date): GenerationPeriod {
  const storedStartMs = new Date(account.genPeriodStart).getTime();
  const elapsedMs = Math.max(0, now.getTime() - storedStartMs);
  const elapsedPeriodCount = Math.floor(elapsedMs / GENERATION_PERIOD_MS);
  const startMs = storedStartMs + elapsedPeriodCount * GENERATION_PERIOD_MS;
  const usedCount = elapsedPeriodCount === 0 ? account.genUsed : 0;
  const allowance = account.plan === "premium" ? GENERATIONS_PER_PERIOD : 0;
  return {
    startsAt: new Date(startMs),
    endsAt: new Date(startMs + GENERATION_PERIOD_MS),
    usedCount,
    remainingCount: Math.max(0, allowance - usedCount),
  };
}

/** Returns what pays for the next generation, or `null` if nothing can. */
export function selectGenerationSource(
  account: GenerationAccount,
  now: Date,
): GenerationSource | null {
  if (account.plan !== "premium") return null;
  if (getGenerationPeriod(account, now).remainingCount > 0) return "allowance";
  return account.credits > 0 ? "credit" : null;
}
