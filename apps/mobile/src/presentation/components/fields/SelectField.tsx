import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { SelectRow, type SelectRowProps } from "../rows/SelectRow";
import type { FieldBinding } from "./field.types";

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, Output> &
  Omit<SelectRowProps<string | null>, "value" | "onChange" | "error">): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectRow
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rowProps}
    />
  );
}
