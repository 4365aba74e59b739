import type { ReactElement } from "react";
import { RadioRow } from "../rows/RadioRow";
import { BottomSheet, type SheetProps } from "./BottomSheet";
import { OptionList, type SelectOption } from "./OptionList";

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
    <BottomSheet layout="fill" {...sheetProps}>
      <OptionList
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
      />
    </BottomSheet>
  );
}
