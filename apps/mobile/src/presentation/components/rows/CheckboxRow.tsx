import type { ReactElement, ReactNode } from "react";
import { CheckboxIcon, type CheckedState } from "../indicators/CheckboxIcon";
import { ListRow, type RowContentProps } from "./ListRow";

interface CheckboxRowProps extends Omit<RowContentProps, "leading"> {
  value: CheckedState;
  onChange: (isChecked: boolean) => void;
  trailing?: ReactNode;
}

export function CheckboxRow({ value, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(value !== true)}
      leading={<CheckboxIcon value={value} />}
      {...rowProps}
    />
  );
}
