import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/config/theme";
import { Icon, Text, Touchable } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";

export const TILE_WIDTH = 80;
export const TILE_HEIGHT = 64;

const RING_WIDTH = 2;
const OPTION_WIDTH = TILE_WIDTH + 4 * RING_WIDTH;

interface OptionStripProps {
  label: string;
  /** The strip starts scrolled to this child. */
  selectedIndex: number;
  children: ReactNode;
}

export function OptionStrip({ label, selectedIndex, children }: OptionStripProps): ReactElement {
  const [initialOffset] = useState({
    x: Math.max(0, selectedIndex - 2) * (OPTION_WIDTH + SPACING.xs),
    y: 0,
  });
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      contentOffset={initialOffset}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {children}
    </ScrollView>
  );
}

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A picture of `TILE_WIDTH` by `TILE_HEIGHT`. */
  children: ReactNode;
}

export function OptionTile({
  label,
  isSelected,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && { borderColor: colors.primary }]}>
        <View style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border }]}>
          {children}
        </View>
        {isSelected && (
          <View style={[styles.checkmark, { backgroundColor: colors.primaryFill }]}>
            <Icon name="checkmark" size={14} color="onFill" />
          </View>
        )}
      </View>
      <Text
        variant="small"
        color={isSelected ? "primary" : "text"}
        align="center"
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.xs, paddingHorizontal: SPACING.screen - 2 * RING_WIDTH },
  option: { width: OPTION_WIDTH, gap: 2 },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: "transparent",
    borderRadius: RADIUS.control + 2 * RING_WIDTH,
  },
  tile: {
    width: TILE_WIDTH,
    height: TILE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.control,
  },
  checkmark: { position: "absolute", bottom: 5, end: 5, padding: 2, borderRadius: RADIUS.pill },
});
