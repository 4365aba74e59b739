import type { ReactElement } from "react";
import { StyleSheet, type TextStyle, useWindowDimensions, View } from "react-native";
import { SPACING, TYPOGRAPHY } from "@/config/theme";
import { Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";

const CHART_HEIGHT = 140;
const Y_AXIS_WIDTH = 36;
const SECTION_COUNT = 4;

/** The props that the line chart and the bar chart share. */
interface AxisProps {
  width: number;
  height: number;
  maxValue: number;
  noOfSections: number;
  disableScroll: boolean;
  endSpacing: number;
  rulesType: string;
  rulesColor: string;
  xAxisColor: string;
  xAxisLabelsHeight: number;
  yAxisThickness: number;
  yAxisLabelWidth: number;
  yAxisLabelTexts: string[];
  yAxisTextStyle: TextStyle;
}

interface ChartFrameProps {
  /** Read by screen readers in place of the chart. */
  description: string;
  maxCount: number;
  /** Spread evenly from the start of the x-axis to its end. */
  labels: string[];
  renderChart: (axisProps: AxisProps) => ReactElement;
}

/** Returns the distance between the rules, rounded up to one significant digit. */
function getStep(maxCount: number): number {
  const minStep = Math.max(1, maxCount / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}

function formatAxisCount(count: number): string {
  return count < 1000 ? String(count) : `${count / 1000}k`;
}

export function ChartFrame({
  description,
  maxCount,
  labels,
  renderChart,
}: ChartFrameProps): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const yAxisLabelWidth = Y_AXIS_WIDTH * fontScale;
  const step = getStep(maxCount);
  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      {renderChart({
        width: width - 2 * SPACING.screen - yAxisLabelWidth,
        height: CHART_HEIGHT,
        maxValue: step * SECTION_COUNT,
        noOfSections: SECTION_COUNT,
        disableScroll: true,
        endSpacing: 0,
        rulesType: "solid",
        rulesColor: colors.border,
        xAxisColor: colors.border,
        xAxisLabelsHeight: 0,
        yAxisThickness: 0,
        yAxisLabelWidth,
        yAxisLabelTexts: Array.from({ length: SECTION_COUNT + 1 }, (_, index) =>
          formatAxisCount(index * step),
        ),
        yAxisTextStyle: { color: colors.textMuted, fontSize: TYPOGRAPHY.small.fontSize },
      })}
      {/* The charts cut their own labels to the width of one data point. */}
      <View style={[styles.labels, { marginStart: yAxisLabelWidth }]}>
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="small"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[
              styles.label,
              index === 0 && styles.firstLabel,
              index === labels.length - 1 && styles.lastLabel,
            ]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: SPACING.md, overflow: "hidden", pointerEvents: "box-only" },
  labels: { flexDirection: "row" },
  label: { flex: 2, textAlign: "center" },
  firstLabel: { flex: 1, minWidth: SPACING.xl, textAlign: "left" },
  lastLabel: { flex: 1, minWidth: SPACING.xl, textAlign: "right" },
});
