import { RESERVATION_RETENTION_DAYS, type ReservationListName } from "@cloche/domain";
import type { ReactElement } from "react";
import { Share, StyleSheet, View } from "react-native";
import { selectMenus } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import { EmptyState } from "@/presentation/components";
import { usePermission } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";

const TEXTS: Record<ReservationListName, { title: string; message: string }> = {
  new: {
    title: "No requests to answer",
    message: "Guests request a table from your published menu.",
  },
  accepted: {
    title: "No tables booked",
    message: "Requests that you accept are listed here by day.",
  },
  declined: {
    title: "Nothing declined",
    message: "Requests that you decline or guests cancel are listed here.",
  },
  past: {
    title: "No past reservations",
    message: `Reservations stay here for ${RESERVATION_RETENTION_DAYS} days after the visit.`,
  },
};

function ReservationsDisabled(): ReactElement {
  const navigation = useAppNavigation();
  const canEditVenue = usePermission("venue:write");
  const settingsAction = {
    label: "Open venue settings",
    onPress: () => navigation.navigate("SettingsStack", { screen: "VenueSettings" }),
  };
  return (
    <EmptyState
      icon="calendar-outline"
      tone="neutral"
      title="Reservations are off"
      message="Guests can request a table once an owner or manager turns on “Take reservations”."
      action={canEditVenue ? settingsAction : undefined}
    />
  );
}

export function NoReservations({ list }: { list: ReservationListName }): ReactElement {
  const { url, acceptsReservations } = useCurrentVenue();
  const hasPublishedMenu = useAppSelector(selectMenus).some(({ published }) => published);
  const shareAction = {
    label: "Share your menu's link",
    onPress: () => Share.share({ message: url }),
  };
  return (
    <View style={styles.container}>
      {list === "new" && !acceptsReservations ? (
        <ReservationsDisabled />
      ) : (
        <EmptyState
          icon="calendar-outline"
          {...TEXTS[list]}
          action={list === "new" && hasPublishedMenu ? shareAction : undefined}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 3 * SPACING.xl },
});
