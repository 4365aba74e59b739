import { DESIGN_STYLES } from "@cloche/domain";
import { GUEST_STYLES } from "@cloche/guest-menu";
import type { ReactElement } from "react";
import { OptionStrip, OptionTile } from "./OptionStrip";
import type { PickerProps } from "./picker.types";
import { StyleSketch } from "./StyleSketch";

export function StylePicker({ design, onChange }: PickerProps): ReactElement {
  return (
    <OptionStrip label="Styles" selectedIndex={DESIGN_STYLES.indexOf(design.style)}>
      {DESIGN_STYLES.map((style) => {
        const { name, palette, font } = GUEST_STYLES[style];
        return (
          <OptionTile
            key={style}
            label={name}
            isSelected={style === design.style}
            onPress={() => onChange({ style, palette, font })}
          >
            <StyleSketch styleId={style} />
          </OptionTile>
        );
      })}
    </OptionStrip>
  );
}
