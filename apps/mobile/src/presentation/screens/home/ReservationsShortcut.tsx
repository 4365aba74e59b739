import type { ReactElement } from "react";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { ShortcutTile } from "./ShortcutTile";

export function ReservationsShortcut(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ShortcutTile
      icon="calendar-outline"
      label="Reservations"
      onPress={() => navigation.navigate("Drawer", { screen: "Reservations" })}
    />
  );
}
