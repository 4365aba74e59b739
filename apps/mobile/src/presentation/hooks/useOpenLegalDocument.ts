import { LEGAL_PATHS, type LegalDocument } from "@cloche/domain";
import { Linking } from "react-native";
import { useServices } from "@/application/services/useServices";
import { useErrorToast } from "./useErrorToast";

export function useOpenLegalDocument(): (document: LegalDocument) => Promise<unknown> {
  const { api } = useServices();
  const showError = useErrorToast();
  return (document) => Linking.openURL(api.baseUrl + LEGAL_PATHS[document]).catch(showError);
}
