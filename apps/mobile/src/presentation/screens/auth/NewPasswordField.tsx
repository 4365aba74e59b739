import { MIN_PASSWORD_LENGTH } from "@cloche/domain";
import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { PasswordField, type TextFieldProps } from "@/presentation/components";

export function NewPasswordField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      {...fieldProps}
    />
  );
}
