import { type AnalyticsReport, getLocalDateTime, type ReportTraffic } from "@cloche/domain";
import moment from "moment";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";
import { Line, Svg } from "react-native-svg";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import { Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";
import { useVenueDate } from "@/presentation/screens/schedules/useVenueDate";
import { formatCount } from "@/presentation/text/count.text";
import { formatHour, formatRange, formatShortDate } from "./analytics.text";
import { ChartFrame } from "./ChartFrame";

const DASH_PATTERN = [4, 4];
const DAYS_PER_WEEK = 7;

interface LegendEntryProps {
  traffic: ReportTraffic;
  color: string;
  dashPattern?: number[];
}

/** A single day is drawn hour by hour, up to `localNow` (`YYYY-MM-DDTHH:MM`). */
function listPoints(
  { from, views, peakHours }: ReportTraffic,
  localNow: string,
): { value: number }[] {
  const startedHours = peakHours.filter(({ hour }) => `${from}T${formatHour(hour)}` <= localNow);
  return (views.length === 1 ? startedHours : views).map(({ count }) => ({ value: count }));
}

function listLabels({ views, from, to }: ReportTraffic, today: string): string[] {
  if (views.length === 1) return [0, 23].map(formatHour);
  if (views.length <= DAYS_PER_WEEK) return views.map(({ date }) => moment(date).format("ddd"));
  return [formatShortDate(from), to === today ? "Today so far" : formatShortDate(to)];
}

function LegendEntry({ traffic, color, dashPattern }: LegendEntryProps): ReactElement {
  return (
    <View style={styles.legendEntry}>
      <Svg width={20} height={2}>
        <Line x2={20} y1={1} y2={1} stroke={color} strokeWidth={2} strokeDasharray={dashPattern} />
      </Svg>
      <Text variant="caption" color="textMuted" style={styles.fill}>
        {formatRange(traffic)}
      </Text>
      <Text variant="caption">{formatCount(traffic.totals.views, "view")}</Text>
    </View>
  );
}

export function ViewsChart({ report }: { report: AnalyticsReport }): ReactElement {
  const colors = useColors();
  const today = useVenueDate();
  const localNow = getLocalDateTime(useCurrentMinute(), useCurrentVenue().timeZone);
  const points = listPoints(report, localNow);
  const previousPoints = listPoints(report.previous, localNow);
  return (
    <View style={styles.chart}>
      <ChartFrame
        description="Line chart of views, beside the previous period"
        maxCount={Math.max(...[...points, ...previousPoints].map(({ value }) => value))}
        labels={listLabels(report, today)}
        renderChart={(axisProps) => (
          <LineChart
            {...axisProps}
            data={previousPoints}
            color1={colors.textMuted}
            thickness1={1.5}
            strokeDashArray1={DASH_PATTERN}
            data2={points}
            color2={colors.primary}
            thickness2={2.5}
            initialSpacing={0}
            spacing={axisProps.width / (previousPoints.length - 1)}
            hideDataPoints1
            // In the day's first hour, there is one point and no line.
            hideDataPoints2={points.length > 1}
            dataPointsColor2={colors.primary}
          />
        )}
      />
      <LegendEntry traffic={report} color={colors.primary} />
      <LegendEntry traffic={report.previous} color={colors.textMuted} dashPattern={DASH_PATTERN} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
});
