import { useEffect } from "react";
import { Linking } from "react-native";
import { parseVerificationLink } from "@/domain/accounts/verification-link.rules";
import { useErrorToast } from "@/presentation/hooks";
import { useAppNavigation } from "./useAppNavigation";

/** Opens the Verification screen for a mailed link, whether it starts the app or resumes it. */
export function useVerificationLinks(): void {
  const navigation = useAppNavigation();
  const showError = useErrorToast();

  useEffect(() => {
    function openUrl(url: string | null): void {
      const link = parseVerificationLink(url ?? "");
      if (link) navigation.navigate("Verification", link);
    }
    async function openInitialUrl(): Promise<void> {
      openUrl(await Linking.getInitialURL());
    }

    openInitialUrl().catch(showError);
    const subscription = Linking.addEventListener("url", ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [navigation, showError]);
}
