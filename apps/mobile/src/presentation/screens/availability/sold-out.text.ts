import type { Product } from "@cloche/domain";
import { formatTime } from "@/presentation/screens/schedules/wall-clock";

export function formatSoldOutStatus({ soldOutUntil }: Product, timeZone: string): string {
  if (soldOutUntil === null) return "Sold out";
  return `Sold out until ${formatTime(soldOutUntil, timeZone)}`;
}
