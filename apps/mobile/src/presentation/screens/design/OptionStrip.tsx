import { Children, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACING } from "@/config/theme";
import { Icon, Text, Touchable } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";

export const TILE_WIDTH = 70;
export const TILE_HEIGHT = 56;

const RING_WIDTH = 2;
const OPTION_WIDTH = 82;
const STRIP_PADDING = SPACING.screen - (OPTION_WIDTH - TILE_WIDTH) / 2;

/** Returns the gap at which the screen's edge halves an option, which shows that there are more. */
function getOptionGap(screenWidth: number): number {
  const stripWidth = screenWidth - STRIP_PADDING;
  const visibleCount = Math.floor(stripWidth / OPTION_WIDTH - 0.5) + 0.5;
  return stripWidth / visibleCount - OPTION_WIDTH;
}

interface OptionStripProps {
  label: string;
  /** The strip starts scrolled to this child. */
  selectedIndex: number;
  children: ReactNode;
}

export function OptionStrip({ label, selectedIndex, children }: OptionStripProps): ReactElement {
  const { width } = useWindowDimensions();
  const gap = getOptionGap(width);
  const stride = OPTION_WIDTH + gap;
  // iOS does not limit `contentOffset` to the content.
  const maxOffset = Children.count(children) * stride - gap + 2 * STRIP_PADDING - width;
  const [initialOffset] = useState({
    x: Math.max(0, Math.min((selectedIndex - 1) * stride, maxOffset)),
    y: 0,
  });
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      contentOffset={initialOffset}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.strip, { gap }]}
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
  strip: { paddingHorizontal: STRIP_PADDING },
  option: { width: OPTION_WIDTH, alignItems: "center", gap: 2 },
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
