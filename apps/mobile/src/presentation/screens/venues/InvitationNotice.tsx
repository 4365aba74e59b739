import type { ReactElement } from "react";
import { useListInvitationsQuery } from "@/application/team";
import { Notice } from "@/presentation/components";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { formatCount } from "@/presentation/text/count.text";

/** Does not poll, because Home stays open for hours. It reloads at each return to the app. */
export function InvitationNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const invitationCount = useListInvitationsQuery().data?.length ?? 0;
  if (invitationCount === 0) return null;
  return (
    <Notice
      tone="accent"
      icon="mail-outline"
      message={`You have ${formatCount(invitationCount, "invitation")} to another venue.`}
      action={{
        label: "View",
        onPress: () => navigation.navigate("SettingsStack", { screen: "Venues" }),
      }}
    />
  );
}
