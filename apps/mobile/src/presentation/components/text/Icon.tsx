import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import type { ColorName } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds an icon carries the accessibility label. */
export function Icon({ name, size = 22, color = "text" }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
