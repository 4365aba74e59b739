import { getLocalizedText, type Language } from "@cloche/domain";
import type { FailedMutation, Mutation, MutationType } from "@/application/outbox";
import { formatProductCount } from "@/presentation/text/count.text";

const ACTIONS_BY_TYPE: Record<MutationType, string> = {
  updateVenue: "Save venue settings",
  putMenu: "Save menu",
  deleteMenu: "Delete menu",
  duplicateMenu: "Duplicate menu",
  reorderMenus: "Reorder menus",
  putCategory: "Save category",
  deleteCategory: "Delete category",
  reorderCategories: "Reorder menu",
  putProduct: "Save item",
  setAvailability: "Update item",
  deleteProduct: "Delete item",
  duplicateProduct: "Duplicate item",
  applyBulkAction: "Change",
  reorderProducts: "Reorder category",
  attachPhoto: "Add a photo to item",
  deleteMedia: "Delete a picture of item",
  reorderMedia: "Reorder the pictures of item",
  updateDesign: "Save the design of menu",
  applyDesignToAllMenus: "Copy the design of menu",
  putCampaign: "Save campaign",
  deleteCampaign: "Delete campaign",
  putTable: "Save table",
  createTables: "Add tables",
  deleteTable: "Delete table",
};

/** A record that `mutation` creates has its name in the body alone. */
function findNewName(mutation: Mutation, language: Language): string | undefined {
  if (mutation.type === "putMenu") return mutation.body.name;
  if (mutation.type !== "putProduct" && mutation.type !== "putCategory") return undefined;
  return getLocalizedText(mutation.body.names ?? {}, language);
}

export function getMutationTitle(
  { mutation, subjectName }: FailedMutation,
  language: Language,
): string {
  const action = ACTIONS_BY_TYPE[mutation.type];
  if (mutation.type === "applyBulkAction") {
    const verb = mutation.body.action.type === "delete" ? "Delete" : action;
    return `${verb} ${formatProductCount(mutation.body.productIds.length)}`;
  }
  const name = subjectName ?? findNewName(mutation, language);
  return name ? `${action} “${name}”` : action;
}
