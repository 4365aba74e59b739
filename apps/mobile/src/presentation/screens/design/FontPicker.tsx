import { DESIGN_FONTS } from "@cloche/domain";
import { GUEST_FONTS } from "@cloche/guest-menu";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
// Written by dev/commands/render-font-specimens.ts, because native text cannot use WOFF2 fonts.
import FONT_SPECIMENS from "./font-specimens.json";
import { OptionStrip, OptionTile } from "./OptionStrip";
import type { PickerProps } from "./picker.types";

export function FontPicker({ design, onChange }: PickerProps): ReactElement {
  const colors = useColors();
  return (
    <OptionStrip label="Fonts" selectedIndex={DESIGN_FONTS.indexOf(design.font)}>
      {DESIGN_FONTS.map((font) => (
        <OptionTile
          key={font}
          label={GUEST_FONTS[font].name}
          isSelected={font === design.font}
          onPress={() => onChange({ font })}
        >
          {font === "system" ? (
            <Text variant="display" allowFontScaling={false}>
              Ag
            </Text>
          ) : (
            <Image
              source={FONT_SPECIMENS[font]}
              tintColor={colors.text}
              style={StyleSheet.absoluteFill}
            />
          )}
        </OptionTile>
      ))}
    </OptionStrip>
  );
}
