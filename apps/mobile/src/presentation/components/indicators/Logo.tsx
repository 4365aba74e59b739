import { Image } from "expo-image";
import type { ReactElement } from "react";
import appIcon from "../../../../assets/icon.png";

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={appIcon}
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 4.5 }}
    />
  );
}
