import type { Product } from "@cloche/domain";
import moment from "moment-timezone";

export function formatSoldOutStatus({ soldOutUntil }: Product, timeZone: string): string {
  if (soldOutUntil === null) return "Sold out";
  return `Sold out until ${moment.tz(soldOutUntil, timeZone).format("HH:mm")}`;
}
