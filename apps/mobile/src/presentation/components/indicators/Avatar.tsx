import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, TONES, type Tone } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Text } from "../text/Text";

export function Avatar({ name, tone = "accent" }: { name: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <Text variant="heading" color={foreground} allowFontScaling={false}>
        {Array.from(name.toUpperCase())[0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
