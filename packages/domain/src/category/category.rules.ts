import { mergeSchedule } from "../schedule/schedule.rules";
import { mergeTranslations, updateOutdatedTranslations } from "../translation/translation.rules";
import type { VenueLocale } from "../venue/venue.entity";
import type { Category, CategoryPatch } from "./category.entity";

/** Returns the record that the first patch of a new category is applied to. */
export function createEmptyCategory(
  fields: Pick<Category, "id" | "menuId" | "position">,
): Category {
  return { ...fields, names: {}, outdatedTranslations: {}, schedule: null };
}

export function applyCategoryPatch(
  category: Category,
  patch: CategoryPatch,
  venue: VenueLocale,
): Category {
  return {
    ...category,
    names: mergeTranslations(category.names, patch.names),
    outdatedTranslations: updateOutdatedTranslations(
      category.outdatedTranslations,
      [{ field: "names", current: category.names, patch: patch.names }],
      venue.defaultLang,
    ),
    schedule: mergeSchedule(category.schedule, patch.schedule, venue.timeZone),
  };
}
