import { mergeFields } from "../common/patch.rules";
import type { Language } from "../language/language.rules";
import { mergeSchedule } from "../schedule/schedule.rules";
import { mergeTranslations, updateOutdatedTranslations } from "../translation/translation.rules";
import type { VenueLocale } from "../venue/venue.entity";
import type { Menu, MenuPatch } from "./menu.entity";

/** Returns the record that the first patch of a new menu is applied to. */
export function createEmptyMenu(
  fields: Pick<Menu, "id" | "venueId" | "languages" | "position">,
): Menu {
  return {
    ...fields,
    designId: fields.id,
    name: "",
    nameTranslations: {},
    outdatedTranslations: {},
    ageGate: false,
    published: false,
    unlisted: false,
    schedule: null,
  };
}

/** Returns the languages that guests can choose, starting with the venue's default. */
export function getMenuLanguages(menu: Pick<Menu, "languages">, defaultLang: Language): Language[] {
  return [...new Set([defaultLang, ...menu.languages])];
}

export function applyMenuPatch(menu: Menu, patch: MenuPatch, venue: VenueLocale): Menu {
  const { nameTranslations, schedule, ...fields } = patch;
  const merged = mergeFields(menu, fields);
  const nameChange = {
    field: "nameTranslations",
    current: { ...menu.nameTranslations, [venue.defaultLang]: menu.name },
    patch: { ...nameTranslations, [venue.defaultLang]: merged.name },
  };
  return {
    ...merged,
    languages: getMenuLanguages(merged, venue.defaultLang),
    nameTranslations: mergeTranslations(menu.nameTranslations, nameTranslations),
    outdatedTranslations: updateOutdatedTranslations(
      menu.outdatedTranslations,
      [nameChange],
      venue.defaultLang,
    ),
    schedule: mergeSchedule(menu.schedule, schedule, venue.timeZone),
  };
}
