import type { ReactElement } from "react";
import { Button } from "../buttons/Button";
import { CheckboxRow } from "../rows/CheckboxRow";
import type { SheetProps } from "./BottomSheet";
import { OptionSheet, type SelectOption } from "./OptionSheet";

interface MultiSelectSheetProps<Value> extends SheetProps {
  title: string;
  options: readonly SelectOption<Value>[];
  values: readonly Value[];
  /** Called on each tick, so closing the sheet loses nothing. */
  onChange: (values: Value[]) => void;
}

export function MultiSelectSheet<Value>({
  options,
  values,
  onChange,
  ...sheetProps
}: MultiSelectSheetProps<Value>): ReactElement {
  function setChecked(value: Value, isChecked: boolean): void {
    onChange(isChecked ? [...values, value] : values.filter((other) => other !== value));
  }

  return (
    <OptionSheet
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
      options={options}
      renderOption={(option) => (
        <CheckboxRow
          title={option.label}
          subtitle={option.subtitle}
          disabled={option.disabled}
          value={values.includes(option.value)}
          onChange={(isChecked) => setChecked(option.value, isChecked)}
        />
      )}
      {...sheetProps}
    />
  );
}
