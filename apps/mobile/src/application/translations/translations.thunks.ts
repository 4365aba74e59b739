import type { Language } from "@cloche/domain";
import type { Mutation } from "@/application/outbox/mutation.types";
import { enqueueMutation } from "@/application/outbox/outbox.thunks";
import type { AppThunk } from "@/application/store/store.types";
import type { TranslatableText } from "./translatable-text.rules";

export interface TranslationDraft {
  text: TranslatableText;
  language: Language;
  /** An empty string removes the translation. */
  value: string;
}

function createMutation({ text, language, value }: TranslationDraft): Mutation {
  const params = { id: text.recordId };
  const translations = { [language]: value };
  switch (text.kind) {
    case "menuName":
      return {
        type: "putMenu",
        params,
        body: { nameTranslations: translations },
        isCreation: false,
      };
    case "campaignTitle":
      return { type: "putCampaign", params, body: { titleTranslations: translations } };
    case "categoryName":
      return { type: "putCategory", params, body: { names: translations } };
    case "productName":
      return { type: "putProduct", params, body: { names: translations } };
    case "description":
      return { type: "putProduct", params, body: { descriptions: translations } };
    case "portion":
      return { type: "putProduct", params, body: { portionTranslations: translations } };
    case "variantName":
      return { type: "putProduct", params, body: { variantNames: { [text.field]: translations } } };
  }
}

/** Sending a translation marks it as current, even when its text is unchanged. */
export function saveTranslations(drafts: TranslationDraft[]): AppThunk<Promise<void>> {
  return enqueueMutation(...drafts.map(createMutation));
}
