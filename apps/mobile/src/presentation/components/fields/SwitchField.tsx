import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { SwitchRow, type SwitchRowProps } from "../rows/SwitchRow";
import type { FieldBinding } from "./field.types";

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Values, Output> & Omit<SwitchRowProps, "value" | "onChange">): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}
