import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { IconButton } from "../buttons/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide password" : "Show password"}
          color="textMuted"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
