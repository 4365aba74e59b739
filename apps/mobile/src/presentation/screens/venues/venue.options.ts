import { LANGUAGE_NAMES, LANGUAGES, type VenueType } from "@cloche/domain";
import { data as currencies } from "currency-codes";
import moment from "moment-timezone";
import type { SelectOption } from "@/presentation/components";

export const VENUE_TYPE_NAMES: Record<VenueType, string> = {
  restaurant: "Restaurant",
  cafe: "Café",
  bar: "Bar",
  hotel: "Hotel",
};

/** ISO 4217 also lists funds, metals and test codes. */
const NON_CASH_CODE = /^(BOV|CH[EW]|CLF|COU|MXV|USN|UY[IW]|X(A[GU]|B.|DR|P[DT]|SU|TS|UA|XX))$/;

function sortByLabel(options: SelectOption<string>[]): SelectOption<string>[] {
  return options.sort((first, second) => (first.label < second.label ? -1 : 1));
}

export function listLanguageOptions(): SelectOption<string>[] {
  return sortByLabel(
    LANGUAGES.map((value) => {
      const { english, native } = LANGUAGE_NAMES[value];
      return { value, label: english, subtitle: native };
    }),
  );
}

/** `currentCode` is listed even if it is newer than the library's data. */
export function listCurrencyOptions(currentCode: string): SelectOption<string>[] {
  const namesByCode = new Map([[currentCode, currentCode]]);
  for (const { code, currency } of currencies) {
    if (!NON_CASH_CODE.test(code)) namesByCode.set(code, currency.trim());
  }
  return sortByLabel([...namesByCode].map(([value, label]) => ({ value, label, subtitle: value })));
}

/** Lists the zones that countries use, and `currentZone`, which can be an alias or "UTC". */
export function listTimeZoneOptions(currentZone: string): SelectOption<string>[] {
  const zones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return sortByLabel(
    [...new Set([currentZone, ...zones])].map((value) => {
      const name = value.replaceAll("_", " ");
      return { value, label: name.slice(name.lastIndexOf("/") + 1), subtitle: name };
    }),
  );
}
