import { mergeFields } from "../common/patch.rules";
import { mergeTranslations, updateOutdatedTranslations } from "../translation/translation.rules";
import type { VenueLocale } from "../venue/venue.entity";
import type { Campaign, CampaignPatch } from "./campaign.entity";

/** Returns the record that the first patch of a new campaign is applied to. */
export function createEmptyCampaign(fields: Pick<Campaign, "id" | "menuId" | "endsAt">): Campaign {
  return {
    ...fields,
    title: "",
    titleTranslations: {},
    outdatedTranslations: {},
    imageUrl: null,
    categoryId: null,
  };
}

export function applyCampaignPatch(
  campaign: Campaign,
  patch: CampaignPatch,
  { defaultLang }: VenueLocale,
): Campaign {
  const merged = mergeFields(campaign, patch);
  const titleChange = {
    field: "titleTranslations",
    current: { ...campaign.titleTranslations, [defaultLang]: campaign.title },
    patch: { ...patch.titleTranslations, [defaultLang]: merged.title },
  };
  return {
    ...merged,
    menuId: campaign.menuId,
    titleTranslations: mergeTranslations(campaign.titleTranslations, patch.titleTranslations),
    outdatedTranslations: updateOutdatedTranslations(
      campaign.outdatedTranslations,
      [titleChange],
      defaultLang,
    ),
  };
}

export function isCampaignActive(campaign: Pick<Campaign, "endsAt">, now: Date): boolean {
  return new Date(campaign.endsAt) > now;
}
