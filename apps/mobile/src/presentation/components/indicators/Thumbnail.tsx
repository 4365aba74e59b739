import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Icon, type IconName } from "../text/Icon";

interface ThumbnailProps {
  uri?: string | null;
  size?: number;
  /** Displayed when there is no `uri`. */
  icon?: IconName;
}

/** A decorative square image, cached on disk so that it also shows offline. */
export function Thumbnail({
  uri,
  size = 48,
  icon = "restaurant-outline",
}: ThumbnailProps): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.card }]}
    >
      {uri ? (
        <Image source={uri} recyclingKey={uri} cachePolicy="memory-disk" style={styles.image} />
      ) : (
        <Icon name={icon} size={size * 0.4} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.control,
  },
  image: { width: "100%", height: "100%" },
});
