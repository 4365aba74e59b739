import type { Control, FieldPath, FieldValues } from "react-hook-form";

/** Binds a field to react-hook-form. `Output` is the form's values after its schema parsed them. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}
