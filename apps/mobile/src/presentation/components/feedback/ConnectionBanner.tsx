import { useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { selectFailedMutations } from "@/application/outbox";
import { selectCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { selectSyncStatus } from "@/application/sync";
import { MIN_TOUCH_SIZE, SPACING } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { useDelayedFlag } from "@/presentation/hooks/useDelayedFlag";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { formatCount } from "@/presentation/text/count.text";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../text/Icon";
import { Text } from "../text/Text";

/** Most mutations sync sooner. A banner for each would move the list under the user's finger. */
const SYNCING_BANNER_DELAY_MS = 1500;

function FailedMutationsBanner(): ReactElement | null {
  const colors = useColors();
  const navigation = useAppNavigation();
  const route = useRoute();
  const failedCount = useAppSelector(selectFailedMutations).length;
  if (failedCount === 0 || route.name === "FailedMutations") return null;
  return (
    <Touchable
      onPress={() => navigation.navigate("FailedMutations")}
      style={[styles.banner, styles.pressableBanner, { backgroundColor: colors.dangerSoft }]}
    >
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <Text variant="label" color="danger" style={styles.message}>
        {`Couldn't sync ${formatCount(failedCount, "change")}`}
      </Text>
      <Icon name="chevron-forward" size={18} color="danger" />
    </Touchable>
  );
}

export function ConnectionBanner(): ReactElement | null {
  const colors = useColors();
  const hasVenue = useAppSelector((state) => selectCurrentVenue(state) !== undefined);
  const status = useAppSelector(selectSyncStatus);
  const isSyncing = useDelayedFlag(status === "syncing", SYNCING_BANNER_DELAY_MS);
  if (!hasVenue) return null;
  return (
    <View aria-live="polite">
      {status === "offline" && (
        <View style={[styles.banner, { backgroundColor: colors.offlineFill }]}>
          <Icon name="cloud-offline-outline" size={18} color="onOfflineFill" />
          <Text variant="label" color="onOfflineFill" style={styles.message}>
            Offline – changes will sync
          </Text>
        </View>
      )}
      {isSyncing && (
        <View style={[styles.banner, { backgroundColor: colors.primaryFill }]}>
          <ActivityIndicator color={colors.onFill} />
          <Text variant="label" color="onFill" style={styles.message}>
            Syncing your changes
          </Text>
        </View>
      )}
      <FailedMutationsBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  pressableBanner: { minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1 },
});
