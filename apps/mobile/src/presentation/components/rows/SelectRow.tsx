import type { ReactElement } from "react";
import { useDisclosure } from "@/presentation/hooks/useDisclosure";
import type { SelectOption } from "../sheets/OptionSheet";
import { SelectSheet } from "../sheets/SelectSheet";
import { ChevronRow } from "./ChevronRow";
import type { RowContentProps } from "./ListRow";

export interface SelectRowProps<Value> extends RowContentProps {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectRow<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ChevronRow value={selectedOption?.label ?? "Choose"} onPress={sheet.open} {...rowProps} />
      <SelectSheet
        title={rowProps.title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
