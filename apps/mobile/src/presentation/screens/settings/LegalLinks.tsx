import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/presentation/components";
import { useOpenLegalDocument } from "@/presentation/hooks";

export function LegalLinks(): ReactElement {
  const openDocument = useOpenLegalDocument();
  const linkProps = { role: "link", variant: "plain", size: "compact" } as const;
  return (
    <View style={styles.links}>
      <Button {...linkProps} label="Terms of use" onPress={() => openDocument("terms")} />
      <Button {...linkProps} label="Privacy policy" onPress={() => openDocument("privacy")} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
