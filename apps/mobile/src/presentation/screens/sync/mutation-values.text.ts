import {
  LANGUAGE_NAMES,
  languageSchema,
  timestampSchema,
  weeklyWindowSchema,
} from "@cloche/domain";
import moment from "moment-timezone";
import type { Mutation } from "@/application/outbox";
import { formatSchedule } from "@/presentation/screens/schedules/schedule.text";

/** The request fields that a user enters, in display order. IDs and URLs are left out. */
const LABELS_BY_FIELD = {
  name: "Name",
  names: "Name",
  nameTranslations: "Translated name",
  title: "Title",
  titleTranslations: "Translated title",
  label: "Label",
  tables: "Tables",
  descriptions: "Description",
  price: "Price",
  marketPrice: "Market price",
  variants: "Sizes",
  variantNames: "Translated sizes",
  variantPrices: "Prices of sizes",
  discountPct: "Discount (%)",
  percent: "Price change (%)",
  portion: "Portion",
  portionTranslations: "Translated portion",
  calories: "Calories",
  prepMin: "Preparation (min)",
  allergens: "Allergens",
  vegan: "Vegan",
  glutenFree: "Gluten-free",
  chefPick: "Chef's pick",
  isNew: "New",
  containsAlcohol: "Alcohol",
  hidden: "Hidden",
  soldOut: "Sold out",
  soldOutUntil: "Sold out until",
  flagged: "Withheld for review",
  schedule: "Schedule",
  endsAt: "Ends",
  languages: "Languages",
  ageGate: "Age check",
  unlisted: "Unlisted",
  defaultLang: "Language",
  timeZone: "Time zone",
  currency: "Currency",
  address: "Address",
  phone: "Phone",
  openingHours: "Opening hours",
  acceptsReservations: "Reservations",
  style: "Style",
  palette: "Palette",
  font: "Font",
  layout: "Layout",
};

export interface EnteredValue {
  label: string;
  text: string;
}

function formatValue(value: unknown): string {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (typeof value === "string" || typeof value === "number") return String(value);
  if (typeof value !== "object" || value === null) return "";
  if (Array.isArray(value)) return value.map(formatValue).join(", ");
  const weeklyWindow = weeklyWindowSchema.safeParse(value).data;
  if (weeklyWindow) return formatSchedule(weeklyWindow);
  return Object.entries(value)
    .filter(([key]) => key !== "id")
    .map(([, part]) => formatValue(part))
    .join(" · ");
}

function formatField(field: string, value: unknown, timeZone: string): string {
  if (field === "allergens" && value === null) return "Not declared";
  if (field === "languages" || field === "defaultLang") {
    const languages = languageSchema.array().parse([value].flat());
    return languages.map((language) => LANGUAGE_NAMES[language].english).join(", ");
  }
  const timestamp = timestampSchema.safeParse(value).data;
  if (timestamp) return moment.tz(timestamp, timeZone).format("D MMM YYYY, HH:mm");
  return formatValue(value) || "None";
}

function getFields(mutation: Mutation): Record<string, unknown> {
  if (mutation.type !== "applyBulkAction") return "body" in mutation ? { ...mutation.body } : {};
  const { action } = mutation.body;
  return action.type === "update" ? action.patch : action;
}

/** Lists what the user entered for `mutation`, so that a refused change can be typed again. */
export function listEnteredValues(mutation: Mutation, timeZone: string): EnteredValue[] {
  const fields = getFields(mutation);
  return Object.entries(LABELS_BY_FIELD)
    .filter(([field]) => fields[field] !== undefined)
    .map(([field, label]) => ({ label, text: formatField(field, fields[field], timeZone) }));
}
