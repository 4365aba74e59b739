import type { AnalyticsReport, ReportTotals } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { Badge, ListRow, Text } from "@/presentation/components";
import { useVenueDate } from "@/presentation/screens/schedules/useVenueDate";
import { formatNumber } from "@/presentation/text/count.text";
import { formatChange } from "./analytics.text";
import { ViewsChart } from "./ViewsChart";

const METRIC_ROWS = [
  { metric: "itemViews", title: "Dishes opened", icon: "restaurant-outline" },
  { metric: "modelViews", title: "Viewed in 3D", icon: "cube-outline" },
  { metric: "arViews", title: "Opened in AR", icon: "scan-outline" },
  { metric: "searches", title: "Searches", icon: "search-outline" },
] as const;

interface TrafficSectionProps {
  report: AnalyticsReport;
}

function ChangeBadge({
  report,
  metric,
}: TrafficSectionProps & { metric: keyof ReportTotals }): ReactElement | null {
  const count = report.comparableTotals[metric];
  const previousCount = report.previous.comparableTotals[metric];
  const label = formatChange(count, previousCount);
  if (!label) return null;
  return <Badge label={label} tone={count > previousCount ? "success" : "neutral"} />;
}

export function TrafficSection({ report }: TrafficSectionProps): ReactElement {
  const today = useVenueDate();
  return (
    <>
      <View>
        <Text variant="label" color="textMuted" role="heading">
          Menu views
        </Text>
        <View style={styles.total}>
          <Text variant="display">{formatNumber(report.totals.views)}</Text>
          <ChangeBadge report={report} metric="views" />
          {report.to === today && report.previous.comparableTotals.views > 0 && (
            <Text variant="caption" color="textMuted" style={styles.fill}>
              on the period before, not counting today
            </Text>
          )}
        </View>
        <ViewsChart report={report} />
      </View>
      <View>
        {METRIC_ROWS.map(({ metric, title, icon }) => (
          <ListRow
            key={metric}
            icon={icon}
            title={title}
            trailing={
              <>
                <ChangeBadge report={report} metric={metric} />
                <Text variant="bodyStrong" align="right" style={styles.count}>
                  {formatNumber(report.totals[metric])}
                </Text>
              </>
            }
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
  count: { minWidth: 48 },
});
