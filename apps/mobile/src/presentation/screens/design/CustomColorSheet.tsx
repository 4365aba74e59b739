import { createTheme, type ColorScheme, type Palette } from "@cloche/guest-menu";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/config/theme";
import {
  BottomSheet,
  Button,
  LabeledInput,
  Text,
  Touchable,
  type SheetProps,
  SheetDiscardGuard,
} from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { parseColor, SWATCH_ROWS } from "./color.rules";

interface ColorFormProps {
  palette: Palette;
  /** Receives `palette` with the chosen accent. */
  onSelect: (palette: Palette) => void;
}

interface ColorSampleProps {
  palette: Palette;
  colorScheme: ColorScheme;
}

/** Shows the colours that the guest page derives from `palette`. */
function ColorSample({ palette, colorScheme }: ColorSampleProps): ReactElement {
  const theme = createTheme(palette, colorScheme);
  return (
    <View style={[styles.sample, { backgroundColor: theme.background, borderColor: theme.line }]}>
      <Text variant="heading" style={{ color: theme.accent }}>
        Starters
      </Text>
      <View style={[styles.sampleBadge, { backgroundColor: theme.brand }]}>
        <Text variant="small" style={{ color: theme.onBrand }}>
          {colorScheme === "light" ? "Light mode" : "Dark mode"}
        </Text>
      </View>
    </View>
  );
}

function ColorForm({
  palette: [accent, background, text],
  onSelect,
}: ColorFormProps): ReactElement {
  const colors = useColors();
  const [colorText, setColorText] = useState(accent);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const chosenColor = parseColor(colorText);
  const palette: Palette = [chosenColor ?? accent, background, text];

  function submitColor(): void {
    setIsSubmitted(true);
    if (chosenColor) onSelect(palette);
  }

  return (
    <>
      <View aria-hidden style={styles.samples}>
        <ColorSample palette={palette} colorScheme="light" />
        <ColorSample palette={palette} colorScheme="dark" />
      </View>
      <View role="radiogroup">
        {SWATCH_ROWS.map((swatches, rowIndex) => (
          <View key={rowIndex} style={styles.swatchRow}>
            {swatches.map(({ label, color }) => (
              <Touchable
                key={color}
                role="radio"
                aria-label={label}
                aria-checked={color === chosenColor}
                onPress={() => setColorText(color)}
                style={[styles.ring, color === chosenColor && { borderColor: colors.text }]}
              >
                <View style={[styles.swatch, { backgroundColor: color }]} />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      <LabeledInput
        label="Colour code"
        value={colorText}
        onChangeText={setColorText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitColor}
        hint="Where it would be hard to read, the menu uses a darker or lighter shade."
        error={isSubmitted && !chosenColor ? "Enter a colour, like #7a2e1d" : undefined}
      />
      {colorText !== accent && <SheetDiscardGuard />}
      <Button label="Use this colour" onPress={submitColor} />
    </>
  );
}

export function CustomColorSheet({
  isOpen,
  onClose,
  ...formProps
}: SheetProps & ColorFormProps): ReactElement {
  return (
    <BottomSheet title="Your colour" isOpen={isOpen} onClose={onClose}>
      <ColorForm {...formProps} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: "row", gap: SPACING.sm },
  sample: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.control,
  },
  sampleBadge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
  swatchRow: { flexDirection: "row", justifyContent: "space-between", paddingVertical: 2 },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.pill,
  },
  swatch: { flex: 1, borderRadius: RADIUS.pill },
});
