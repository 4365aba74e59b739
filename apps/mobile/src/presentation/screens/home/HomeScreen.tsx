import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectMenuIds } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  PlanBadge,
  ScreenContainer,
  ScreenHeader,
  SnapshotGate,
  Text,
} from "@/presentation/components";
import { usePermission, useSnapshotRefreshControl } from "@/presentation/hooks";
import { AvailabilityList } from "@/presentation/screens/availability/AvailabilityList";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";
import { InvitationNotice } from "@/presentation/screens/venues/InvitationNotice";
import { MenuSection } from "./MenuSection";
import { ReservationsShortcut } from "./ReservationsShortcut";
import { SetupChecklist } from "./SetupChecklist";
import { Shortcuts } from "./Shortcuts";

function StaffHome(): ReactElement {
  const venue = useCurrentVenue();
  return (
    <ScreenContainer layout="fill">
      <ScreenHeader title={venue.name} />
      <View style={styles.staffHeader}>
        <InvitationNotice />
        <View style={styles.staffShortcut}>
          <ReservationsShortcut />
        </View>
      </View>
      <SnapshotGate>
        <AvailabilityList />
      </SnapshotGate>
    </ScreenContainer>
  );
}

function EditorHome(): ReactElement {
  const venue = useCurrentVenue();
  const refreshControl = useSnapshotRefreshControl();
  const { openNewMenu } = useMenuNavigation();
  const hasMenus = useAppSelector((state) => selectMenuIds(state).length > 0);
  return (
    <ScreenContainer refreshControl={refreshControl}>
      <ScreenHeader
        title="Home"
        actions={[{ label: "New menu", icon: "add", onPress: openNewMenu }]}
      />
      <InvitationNotice />
      <View style={styles.venue}>
        <Text variant="title" role="heading" numberOfLines={2} style={styles.venueName}>
          {venue.name}
        </Text>
        <PlanBadge plan={venue.plan} />
      </View>
      <SnapshotGate>
        {hasMenus && <Shortcuts />}
        <MenuSection />
        {/* Above the empty state, they would push "Create menu" off a small screen. */}
        {!hasMenus && <Shortcuts />}
        <SetupChecklist />
      </SnapshotGate>
    </ScreenContainer>
  );
}

export function HomeScreen(): ReactElement {
  return usePermission("menu:write") ? <EditorHome /> : <StaffHome />;
}

const styles = StyleSheet.create({
  staffShortcut: { flexDirection: "row" },
  staffHeader: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
  },
  venue: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  venueName: { flexShrink: 1 },
});
