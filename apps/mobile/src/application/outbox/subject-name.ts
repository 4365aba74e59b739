import { getLocalizedText, type Language } from "@cloche/domain";
import { findRecord } from "@/application/snapshot/collection.queries";
import type { VenueData } from "@/application/snapshot/collection.types";
import type { Mutation } from "./mutation.types";

/** Returns the name of the record that `mutation` changes; for media, of its product. */
export function findSubjectName(
  data: VenueData,
  mutation: Mutation,
  language: Language,
): string | undefined {
  if (!("params" in mutation)) return undefined;
  const media =
    mutation.type === "attachPhoto" ? mutation.body : findRecord(data, "media", mutation.params.id);
  const id = media?.productId ?? mutation.params.id;
  const translated = findRecord(data, "products", id) ?? findRecord(data, "categories", id);
  if (translated) return getLocalizedText(translated.names, language);
  return (
    findRecord(data, "menus", id)?.name ??
    findRecord(data, "campaigns", id)?.title ??
    findRecord(data, "tables", id)?.label
  );
}
