import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

/** A press handler may be async; it reports its own failure. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: the button role, with pressed and disabled feedback. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
