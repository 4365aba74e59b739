import type { ReactElement } from "react";
import { Controller, type FieldValues } from "react-hook-form";
import type { FieldBinding } from "./field.types";
import { LabeledInput, type LabeledInputProps } from "./LabeledInput";

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<LabeledInputProps, "value" | "onChangeText" | "onBlur" | "error" | "ref">;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      // A controller keeps its first name's value, and language tabs change `name`.
      key={name}
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <LabeledInput
          ref={field.ref}
          value={field.value ?? ""}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...inputProps}
        />
      )}
    />
  );
}
