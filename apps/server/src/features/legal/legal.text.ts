import { GENERATION_PERIOD_DAYS, GENERATIONS_PER_PERIOD, type LegalDocument } from "@cloche/domain";

export interface LegalText {
  title: string;
  paragraphsByHeading: Record<string, string>;
}

/** What the software does. `TERMS_URL` and `PRIVACY_URL` replace these with the operator's own. */
export const LEGAL_TEXTS: Record<LegalDocument, LegalText> = {
  terms: {
    title: "Terms of use",
    paragraphsByHeading: {
      "Your content":
        "Your menus and photos stay yours. Cloche stores them, makes 3D models from the photos that you submit, and shows guests what you publish. You are responsible for having the right to use them, and for correct prices and allergens. Check each 3D model and imported item before guests see it.",
      Premium: `Premium is a monthly or yearly subscription for one venue. It includes publishing, import, and ${GENERATIONS_PER_PERIOD} new 3D models every ${GENERATION_PERIOD_DAYS} days; unused ones don't carry over. It is charged to your App Store or Google Play account at the price shown before you buy.`,
      "Renewal and cancellation":
        "The subscription renews automatically unless you cancel it in your store account at least 24 hours before the period ends. Deleting the app, your account or your venue doesn't cancel it. When Premium ends, your menus are unpublished and your data is kept.",
      Credits:
        "A credit pays for one further 3D model, and is returned if the model fails. Credits belong to the venue, don't expire, and can be used while it has Premium.",
      Refunds:
        "Ask the store that charged you. A refunded subscription ends Premium, and a refunded pack removes its credits as far as the venue still has them.",
    },
  },
  privacy: {
    title: "Privacy policy",
    paragraphsByHeading: {
      "If you use the app":
        "Cloche stores your name, e-mail address and role, a hash of your password, and your venue's details, menus and photos. Location and other metadata are removed from photos. Your team sees your name and address, and guests see what you publish.",
      Purchases:
        "Apple or Google takes the payment and receives your venue's ID. Cloche stores the product, price, dates and transaction ID, and never sees your payment details.",
      "Crash reports":
        "If the app fails, it may send the error, the phone's model and a device identifier to Bugsnag, so that the fault can be fixed.",
      "If you are a guest":
        "Menu views and searches are counted without identifying you. If you request a table, the venue receives the name, contact and note that you enter. They are erased 90 days after the visit.",
      "Deleting your data":
        "You can delete your account, and a venue that you own, in the app's settings. Cloche shows no advertising and sells no data.",
    },
  },
};
