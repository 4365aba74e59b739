import type { AnalyticsReport } from "@cloche/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { SectionHeader, Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { formatCount } from "@/presentation/text/count.text";
import { formatHour } from "./analytics.text";
import { ChartFrame } from "./ChartFrame";

const BAR_GAP = 3;
const LABELED_HOURS = [0, 6, 12, 18, 24];

export function PeakHoursSection({
  peakHours,
}: Pick<AnalyticsReport, "peakHours">): ReactElement | null {
  const colors = useColors();
  const peak = peakHours.reduce((busiest, entry) =>
    entry.count > busiest.count ? entry : busiest,
  );
  if (peak.count === 0) return null;
  return (
    <View>
      <SectionHeader title="Peak hours" />
      <Text variant="caption" color="textMuted">
        {`Busiest from ${formatHour(peak.hour)} to ${formatHour(peak.hour + 1)}, with ${formatCount(peak.count, "view")}.`}
      </Text>
      <ChartFrame
        description="Bar chart of views in each hour of the day"
        maxCount={peak.count}
        labels={LABELED_HOURS.map(formatHour)}
        renderChart={(axisProps) => (
          <BarChart
            {...axisProps}
            data={peakHours.map(({ count }) => ({ value: count }))}
            frontColor={colors.primary}
            barWidth={axisProps.width / peakHours.length - BAR_GAP}
            initialSpacing={0}
            spacing={BAR_GAP}
            disablePress
          />
        )}
      />
    </View>
  );
}
