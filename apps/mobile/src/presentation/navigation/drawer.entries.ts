import type { Permission } from "@cloche/domain";
import type { ComponentType } from "react";
import { selectPendingReservationCount } from "@/application/reservations";
import type { RootState } from "@/application/store/store.types";
import type { IconName } from "@/presentation/components";
import { AnalyticsScreen } from "@/presentation/screens/analytics/AnalyticsScreen";
import { AvailabilityScreen } from "@/presentation/screens/availability/AvailabilityScreen";
import { HomeScreen } from "@/presentation/screens/home/HomeScreen";
import { ProfileScreen } from "@/presentation/screens/profile/ProfileScreen";
import { ReservationsScreen } from "@/presentation/screens/reservations/ReservationsScreen";
import { SettingsScreen } from "@/presentation/screens/settings/SettingsScreen";
import { TablesScreen } from "@/presentation/screens/tables/TablesScreen";
import { TeamScreen } from "@/presentation/screens/team/TeamScreen";
import type { DrawerParams } from "./routes";

export interface DrawerEntry {
  name: keyof DrawerParams;
  title: string;
  icon: IconName;
  component: ComponentType;
  /** A role without it neither sees the entry nor has the route. */
  permission?: Permission;
  /** The number in the entry's pill. */
  selectCount?: (state: RootState) => number;
}

/** In display order. */
export const DRAWER_ENTRIES: DrawerEntry[] = [
  { name: "Home", title: "Home", icon: "home-outline", component: HomeScreen },
  {
    name: "Availability",
    title: "Availability",
    icon: "toggle-outline",
    component: AvailabilityScreen,
    permission: "availability:write",
  },
  {
    name: "Reservations",
    title: "Reservations",
    icon: "calendar-outline",
    component: ReservationsScreen,
    permission: "reservations:manage",
    selectCount: selectPendingReservationCount,
  },
  {
    name: "Tables",
    title: "Tables and QR",
    icon: "qr-code-outline",
    component: TablesScreen,
    permission: "tables:manage",
  },
  {
    name: "Analytics",
    title: "Analytics",
    icon: "stats-chart-outline",
    component: AnalyticsScreen,
    permission: "analytics:read",
  },
  {
    name: "Team",
    title: "Team",
    icon: "people-outline",
    component: TeamScreen,
    permission: "team:manage",
  },
  { name: "Profile", title: "Profile", icon: "person-circle-outline", component: ProfileScreen },
  { name: "Settings", title: "Settings", icon: "settings-outline", component: SettingsScreen },
];
