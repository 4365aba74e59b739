import { SUBSCRIBER_WARNING } from "@cloche/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { selectUser, useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { leaveVenue } from "@/application/team";
import {
  ChevronRow,
  confirmAction,
  CountPill,
  ListRow,
  ScreenContainer,
  SectionHeader,
} from "@/presentation/components";
import { useDispatchWithToast, usePermission } from "@/presentation/hooks";
import type { SettingsStackParams } from "@/presentation/navigation/routes";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { useInvitations } from "@/presentation/screens/venues/useInvitations";
import { formatCount } from "@/presentation/text/count.text";
import { AppearanceSection } from "./AppearanceSection";
import { LegalLinks } from "./LegalLinks";

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dispatchWithToast = useDispatchWithToast();
  const user = useAppSelector(selectUser);
  const venue = useCurrentVenue();
  const canEditVenue = usePermission("venue:write");
  const canDeleteVenue = usePermission("venue:delete");
  const canManageBilling = usePermission("billing:manage");
  const invitationCount = useInvitations().invitations.length;

  function openScreen(screen: keyof SettingsStackParams): void {
    navigation.navigate("SettingsStack", { screen });
  }

  async function confirmLeave(): Promise<void> {
    const billingWarning = canManageBilling && venue.planRenewsAt ? ` ${SUBSCRIBER_WARNING}` : "";
    const isConfirmed = await confirmAction({
      title: `Leave ${venue.name}?`,
      message: `To come back, you need a new invitation.${billingWarning}`,
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (isConfirmed) await dispatchWithToast(leaveVenue(venue.id));
  }

  return (
    <ScreenContainer>
      <View>
        <SectionHeader title="You" />
        <ChevronRow
          icon="person-circle-outline"
          title="Account"
          subtitle={user?.email}
          onPress={() => openScreen("Account")}
        />
        <ChevronRow
          icon="swap-horizontal-outline"
          title="Your venues"
          subtitle={
            invitationCount > 0
              ? `${formatCount(invitationCount, "invitation")} waiting`
              : "Switch, or create another"
          }
          trailing={<CountPill count={invitationCount} />}
          onPress={() => openScreen("Venues")}
        />
      </View>
      <AppearanceSection />
      <View>
        <SectionHeader title={venue.name} />
        {canEditVenue && (
          <ChevronRow
            icon="storefront-outline"
            title="Venue settings"
            subtitle="Name, currency, address, hours, reservations"
            onPress={() => openScreen("VenueSettings")}
          />
        )}
        <ListRow icon="exit-outline" title="Leave venue" onPress={confirmLeave} />
        {canDeleteVenue && (
          <ChevronRow
            icon="trash-outline"
            color="danger"
            title="Delete venue"
            onPress={() => openScreen("DeleteVenue")}
          />
        )}
      </View>
      <LegalLinks />
    </ScreenContainer>
  );
}
