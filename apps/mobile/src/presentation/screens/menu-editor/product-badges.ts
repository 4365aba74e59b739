import { isSoldOut, type Media, type Product } from "@cloche/domain";
import type { BadgeProps } from "@/presentation/components";
import { formatSoldOutStatus } from "@/presentation/screens/availability/sold-out.text";
import { createScheduleBadge } from "./schedule-badge";

const MODEL_BADGES: Record<Media["status"], BadgeProps> = {
  pending: { label: "Building 3D", tone: "accent", icon: "hourglass-outline" },
  processing: { label: "Building 3D", tone: "accent", icon: "hourglass-outline" },
  ready: { label: "3D", tone: "accent", icon: "cube-outline" },
  failed: { label: "3D failed", tone: "danger", icon: "cube-outline" },
};

interface BadgeContext {
  now: Date;
  timeZone: string;
  modelStatus: Media["status"] | undefined;
}

export function listProductBadges(
  product: Product,
  { now, timeZone, modelStatus }: BadgeContext,
): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (product.flagged) badges.push({ label: "Check price", tone: "warning", icon: "flag-outline" });
  if (product.hidden) badges.push({ label: "Hidden", icon: "eye-off-outline" });
  if (isSoldOut(product, now))
    badges.push({ label: formatSoldOutStatus(product, timeZone), tone: "danger" });
  if (product.schedule) badges.push(createScheduleBadge(product.schedule, now, timeZone));
  if (modelStatus) badges.push(MODEL_BADGES[modelStatus]);
  if (product.containsAlcohol) badges.push({ label: "Alcohol", icon: "wine-outline" });
  return badges;
}
