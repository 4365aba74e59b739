import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/config/theme";
import { useColors } from "@/presentation/hooks";

/** The sensor's own ratio. iOS crops a photo to the preview's, which would change its field of view. */
const ASPECT_RATIO = 3 / 4;

/** The largest portrait photo that fits the remaining space. */
export function PhotoFrame({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * ASPECT_RATIO))
      }
    >
      <View style={[styles.frame, { width, backgroundColor: colors.card }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 240, alignItems: "center", justifyContent: "center" },
  frame: {
    position: "absolute",
    aspectRatio: ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: RADIUS.control,
  },
});
