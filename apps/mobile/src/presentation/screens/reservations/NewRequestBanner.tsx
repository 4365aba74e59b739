import type { Reservation } from "@cloche/domain";
import * as Haptics from "expo-haptics";
import { type ReactElement, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "@/config/theme";
import { Icon, IconButton, Text, Touchable } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { describeVisit } from "./reservation.text";

const DURATION_MS = 10_000;

interface NewRequestBannerProps {
  request: Reservation;
  timeZone: string;
}

/** Announces `request` when it mounts, above whichever screen is open. */
export function NewRequestBanner({
  request,
  timeZone,
}: NewRequestBannerProps): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const [isVisible, setIsVisible] = useState(true);
  const title = `New request from ${request.name}`;

  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(title);
    const timeout = setTimeout(() => setIsVisible(false), DURATION_MS);
    return () => clearTimeout(timeout);
  }, [title]);

  function openReservations(): void {
    setIsVisible(false);
    navigation.navigate(
      "Drawer",
      { screen: "Reservations", params: { list: "new" } },
      { pop: true },
    );
  }

  if (!isVisible) return null;
  return (
    <View
      style={[styles.banner, { top: insets.top + SPACING.xs, backgroundColor: colors.primaryFill }]}
    >
      <Touchable onPress={openReservations} style={styles.content}>
        <Icon name="calendar-outline" color="onFill" />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="onFill" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="onFill">
            {describeVisit(request, timeZone)}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label="Dismiss" color="onFill" onPress={() => setIsVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.control,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
});
