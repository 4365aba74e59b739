import { getPalette, GUEST_PALETTES, type Palette } from "@cloche/guest-menu";
import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { Icon } from "@/presentation/components";
import { useDisclosure } from "@/presentation/hooks";
import { CustomColorSheet } from "./CustomColorSheet";
import { OptionStrip, OptionTile, TILE_HEIGHT, TILE_WIDTH } from "./OptionStrip";
import type { PickerProps } from "./picker.types";

const PALETTES = Object.values(GUEST_PALETTES);

function PaletteSwatch({
  palette: [accent, background, text],
}: {
  palette: Palette;
}): ReactElement {
  return (
    <Svg width={TILE_WIDTH} height={TILE_HEIGHT} viewBox="0 0 80 64">
      <Path d="M0 0h80v64H0z" fill={background} />
      <Circle cx={53} cy={32} r={12} fill={text} />
      <Circle cx={32} cy={32} r={18} fill={accent} stroke={background} strokeWidth={2} />
    </Svg>
  );
}

export function PalettePicker({ design, onChange }: PickerProps): ReactElement {
  const sheet = useDisclosure();
  const palette = getPalette(design);
  const paletteIndex = PALETTES.findIndex(({ colors }) => colors.join() === palette.join());
  const isCustom = paletteIndex === -1;
  return (
    <>
      <OptionStrip label="Palettes" selectedIndex={paletteIndex + 1}>
        <OptionTile label="Your colour" isSelected={isCustom} onPress={sheet.open}>
          {isCustom ? (
            <PaletteSwatch palette={palette} />
          ) : (
            <Icon name="eyedrop-outline" size={26} color="primary" />
          )}
        </OptionTile>
        {PALETTES.map(({ name, colors }, index) => (
          <OptionTile
            key={name}
            label={name}
            isSelected={index === paletteIndex}
            onPress={() => onChange({ palette: colors })}
          >
            <PaletteSwatch palette={colors} />
          </OptionTile>
        ))}
      </OptionStrip>
      <CustomColorSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        palette={palette}
        onSelect={(customPalette) => {
          sheet.close();
          onChange({ palette: customPalette });
        }}
      />
    </>
  );
}
