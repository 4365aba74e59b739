import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { ListRow, ProgressBar, Text } from "@/presentation/components";
import { formatNumber } from "@/presentation/text/count.text";

interface RankedRowProps {
  /** Starts at 0. */
  index: number;
  title: string;
  subtitle?: string;
  count: number;
  /** The count that fills the bar. */
  maxCount?: number;
  onPress?: () => void;
}

export function RankedRow({
  index,
  count,
  maxCount = count,
  ...rowProps
}: RankedRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-valuetext={String(count)}
      leading={
        <Text variant="label" color="textMuted" style={styles.rank}>
          {index + 1}
        </Text>
      }
      trailing={
        <View style={styles.count}>
          <Text variant="bodyStrong" align="right">
            {formatNumber(count)}
          </Text>
          <ProgressBar progress={count / maxCount} label="Compared with the first" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 18 },
  count: { minWidth: 64, gap: SPACING.xs },
});
