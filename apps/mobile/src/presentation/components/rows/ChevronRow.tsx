import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PressHandler } from "../buttons/Touchable";
import { Icon } from "../text/Icon";
import { Text } from "../text/Text";
import { ListRow, type RowContentProps } from "./ListRow";

interface ChevronRowProps extends RowContentProps {
  /** The current value, displayed at the right. */
  value?: string;
  trailing?: ReactNode;
  onPress: PressHandler;
}

/** A row that opens a sheet or a screen. */
export function ChevronRow({ value, trailing, ...rowProps }: ChevronRowProps): ReactElement {
  return (
    <ListRow
      aria-valuetext={value}
      trailing={
        <>
          {value !== undefined && (
            <Text color="textMuted" align="right" numberOfLines={2} style={styles.value}>
              {value}
            </Text>
          )}
          {trailing}
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: "50%" },
});
