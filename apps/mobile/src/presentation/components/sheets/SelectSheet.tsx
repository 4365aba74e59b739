import type { ReactElement } from "react";
import { RadioRow } from "../rows/RadioRow";
import type { SheetProps } from "./BottomSheet";
import { OptionSheet, type SelectOption } from "./OptionSheet";

interface SelectSheetProps<Value> extends SheetProps {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value;
  onSelect: (value: Value) => unknown;
}

/** Picks one option, then closes. */
export function SelectSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <OptionSheet
      options={options}
      renderOption={(option) => (
        <RadioRow
          title={option.label}
          subtitle={option.subtitle}
          disabled={option.disabled}
          isSelected={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onSelect(option.value);
          }}
        />
      )}
      {...sheetProps}
    />
  );
}
