import { LEGAL_PATHS, type LegalDocument } from "@cloche/domain";
import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { useServices } from "@/application/services/useServices";
import { Button } from "@/presentation/components";
import { useErrorToast } from "@/presentation/hooks";
import type { PurchaseFlow } from "./usePurchaseFlow";

/** The links that both stores require beside a price. */
export function OfferLinks({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { api, billing } = useServices();
  const showError = useErrorToast();
  const linkProps = { variant: "plain", size: "compact", style: styles.link } as const;

  function openDocument(document: LegalDocument): Promise<unknown> {
    return Linking.openURL(api.baseUrl + LEGAL_PATHS[document]).catch(showError);
  }

  return (
    <View style={styles.links}>
      <Button
        {...linkProps}
        label="Restore purchases"
        disabled={flow.isDisabled}
        onPress={flow.restore}
      />
      <Button
        {...linkProps}
        label="Manage or cancel"
        onPress={() => billing.openSubscriptionSettings().catch(showError)}
      />
      <Button
        {...linkProps}
        role="link"
        label="Terms of use"
        onPress={() => openDocument("terms")}
      />
      <Button
        {...linkProps}
        role="link"
        label="Privacy policy"
        onPress={() => openDocument("privacy")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap" },
  link: { width: "50%" },
});
