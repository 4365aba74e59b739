import type { ReactElement } from "react";
import { StyleSheet, Switch, View } from "react-native";
import { useColors } from "@/presentation/hooks/useColors";
import { ListRow, type RowContentProps } from "./ListRow";

export interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, for touch and for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ true: colors.primaryFill, false: colors.textMuted }}
            thumbColor={colors.onFill}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
