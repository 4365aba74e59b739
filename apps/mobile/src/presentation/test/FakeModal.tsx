import { useEffect, useRef } from "react";
import { View } from "react-native";

/** Like the Modal of React Native's Jest preset, but it also sends iOS's dismiss event. */
export function FakeModal({ visible, onDismiss, children }) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible) onDismiss?.();
    wasVisibleRef.current = visible;
  });

  return visible ? <View testID="modal">{children}</View> : null;
}
