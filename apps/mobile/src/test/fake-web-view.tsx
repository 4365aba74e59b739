import { useImperativeHandle } from "react";
import { View } from "react-native";

/** Records the scripts that any WebView was asked to run. */
export const injectJavaScript = jest.fn();

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return <View {...props} />;
}
