import { DESIGN_LAYOUTS, type Design } from "@cloche/domain";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/presentation/hooks";
import { OptionStrip, OptionTile, TILE_HEIGHT, TILE_WIDTH } from "./OptionStrip";
import type { PickerProps } from "./picker.types";

interface LayoutOption {
  name: string;
  description: string;
  /** SVG paths of the tile's sketch. */
  photoPath: string;
  textPath: string;
}

export const LAYOUT_OPTIONS: Record<Design["layout"], LayoutOption> = {
  list: {
    name: "List",
    description: "Small photos beside the text, for a long menu",
    photoPath: "M56 8h14v14H56zM56 25h14v14H56zM56 42h14v14H56z",
    textPath: "M10 12h36M10 18h22M10 29h36M10 35h22M10 46h36M10 52h22",
  },
  grid: {
    name: "Grid",
    description: "Two items side by side",
    photoPath: "M10 8h28v16H10zM42 8h28v16H42zM10 34h28v16H10zM42 34h28v16H42z",
    textPath: "M10 28h20M42 28h20M10 54h20M42 54h20",
  },
  cards: {
    name: "Cards",
    description: "A large photo for each item",
    photoPath: "M10 8h60v34H10z",
    textPath: "M10 48h44M10 54h28",
  },
};

export function LayoutPicker({ design, onChange }: PickerProps): ReactElement {
  const colors = useColors();
  return (
    <OptionStrip label="Layouts" selectedIndex={DESIGN_LAYOUTS.indexOf(design.layout)}>
      {DESIGN_LAYOUTS.map((layout) => {
        const { name, photoPath, textPath } = LAYOUT_OPTIONS[layout];
        return (
          <OptionTile
            key={layout}
            label={name}
            isSelected={layout === design.layout}
            onPress={() => onChange({ layout })}
          >
            <Svg width={TILE_WIDTH} height={TILE_HEIGHT} viewBox="0 0 80 64">
              <Path d={photoPath} fill={colors.textMuted} opacity={0.45} />
              <Path d={textPath} stroke={colors.textMuted} strokeWidth={2.5} />
            </Svg>
          </OptionTile>
        );
      })}
    </OptionStrip>
  );
}
