import { getRenewalWarning, MANAGE_SUBSCRIPTION_URLS, type Store } from "@cloche/domain";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Notice } from "@/presentation/components";
import { useErrorToast } from "@/presentation/hooks";

export function RenewalNotice({ store }: { store: Store }): ReactElement {
  const showError = useErrorToast();
  return (
    <Notice
      tone="warning"
      message={getRenewalWarning(store)}
      action={{
        label: "Manage",
        onPress: () => Linking.openURL(MANAGE_SUBSCRIPTION_URLS[store]).catch(showError),
      }}
    />
  );
}
