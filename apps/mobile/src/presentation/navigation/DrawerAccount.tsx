import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectFailedMutations, selectUnsentCount } from "@/application/outbox";
import { selectUser, selectVenues, useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { selectSyncStatus } from "@/application/sync";
import { SPACING } from "@/config/theme";
import { Avatar, Badge, Button, Icon, PlanBadge, Text, Touchable } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { formatCount } from "@/presentation/text/count.text";
import { useAppNavigation } from "./useAppNavigation";

function SyncBadge(): ReactElement {
  const status = useAppSelector(selectSyncStatus);
  const unsentCount = useAppSelector(selectUnsentCount);
  const failedCount = useAppSelector(selectFailedMutations).length;
  if (status === "offline") {
    const label = unsentCount > 0 ? `${formatCount(unsentCount, "change")} waiting` : "Offline";
    return <Badge tone="warning" icon="cloud-offline-outline" label={label} />;
  }
  if (status === "syncing") return <Badge tone="accent" icon="sync-outline" label="Syncing" />;
  if (failedCount > 0) {
    return <Badge tone="danger" icon="alert-circle-outline" label={`${failedCount} not synced`} />;
  }
  return <Badge tone="success" icon="checkmark" label="Synced" />;
}

export function DrawerAccount({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  const user = useAppSelector(selectUser);
  const venue = useCurrentVenue();
  const venueCount = useAppSelector((state) => selectVenues(state).length);
  const navigation = useAppNavigation();
  return (
    <View style={[styles.container, { borderBottomColor: colors.border }]}>
      <Touchable accessibilityHint="Opens your profile" onPress={onPress} style={styles.account}>
        <Avatar name={venue.name} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {venue.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {user?.email}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Touchable>
      <View style={styles.badges}>
        <PlanBadge plan={venue.plan} />
        <SyncBadge />
      </View>
      {venueCount > 1 && (
        <Button
          variant="secondary"
          size="compact"
          icon="swap-horizontal-outline"
          label="Switch venue"
          onPress={() => navigation.navigate("SettingsStack", { screen: "Venues" })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: SPACING.md,
    padding: SPACING.screen,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  account: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
