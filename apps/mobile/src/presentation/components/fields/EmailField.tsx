import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

export function EmailField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
