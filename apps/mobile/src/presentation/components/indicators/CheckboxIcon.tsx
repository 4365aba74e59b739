import type { ReactElement } from "react";
import { Icon } from "../text/Icon";

/** "mixed" is for a parent whose children are partly checked. */
export type CheckedState = boolean | "mixed";

export function CheckboxIcon({ value }: { value: CheckedState }): ReactElement {
  if (value === false) return <Icon name="square-outline" size={24} color="textMuted" />;
  return <Icon name={value === true ? "checkbox" : "checkbox-outline"} size={24} color="primary" />;
}
