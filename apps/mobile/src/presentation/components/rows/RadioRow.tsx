import type { ReactElement } from "react";
import type { PressHandler } from "../buttons/Touchable";
import { Icon } from "../text/Icon";
import { ListRow, type RowContentProps } from "./ListRow";

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: PressHandler;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? "radio-button-on" : "radio-button-off"}
          color={isSelected ? "primary" : "textMuted"}
        />
      }
      {...rowProps}
    />
  );
}
