import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "@/config/theme";
import { CheckboxIcon, Touchable } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";

interface ReviewRowProps {
  label: string;
  value: ComponentProps<typeof CheckboxIcon>["value"];
  onChange: (isSelected: boolean) => void;
  children: ReactNode;
}

/** A divided row whose tick box is a separate control, so that `children` can hold inputs. */
export function ReviewRow({ label, value, onChange, children }: ReviewRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.row, { borderBottomColor: colors.border }]}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(value !== true)}
        style={styles.checkbox}
      >
        <CheckboxIcon value={value} />
      </Touchable>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  // The margin aligns the icon, not its larger touch target, with the screen's padding.
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginStart: -10,
    alignItems: "center",
    justifyContent: "center",
  },
  content: { flex: 1, gap: 6, justifyContent: "center" },
});
