import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/application/services/useServices";
import { Button } from "@/presentation/components";
import { useErrorToast, useOpenLegalDocument } from "@/presentation/hooks";
import type { PurchaseFlow } from "./usePurchaseFlow";

/** The links that both stores require beside a price. */
export function OfferLinks({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { billing } = useServices();
  const openDocument = useOpenLegalDocument();
  const showError = useErrorToast();
  const linkProps = { variant: "plain", size: "compact", style: styles.link } as const;

  return (
    <View style={styles.links}>
      <Button
        {...linkProps}
        label="Restore purchases"
        disabled={flow.isDisabled}
        onPress={flow.restorePurchases}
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
