import type { ReactElement } from "react";
import { selectPendingReservationCount } from "@/application/reservations";
import { useAppSelector } from "@/application/store/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { ShortcutTile } from "./ShortcutTile";

export function ReservationsShortcut(): ReactElement {
  const navigation = useAppNavigation();
  const pendingCount = useAppSelector(selectPendingReservationCount);
  return (
    <ShortcutTile
      icon="calendar-outline"
      label="Reservations"
      pendingCount={pendingCount}
      onPress={() =>
        navigation.navigate("Drawer", { screen: "Reservations", params: { list: "new" } })
      }
    />
  );
}
