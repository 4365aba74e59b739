import type { ReactElement } from "react";
import { Text } from "../text/Text";

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: its error, otherwise its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <Text variant="caption" color="danger" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" color="textMuted">
      {hint}
    </Text>
  );
}
