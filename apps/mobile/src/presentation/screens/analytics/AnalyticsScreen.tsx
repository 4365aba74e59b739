import { getRangeEndingOn, type ReportQuery } from "@cloche/domain";
import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useGetAnalyticsReportQuery } from "@/application/analytics";
import { selectMenus } from "@/application/menus";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import { EmptyState, ErrorState, LoadingState, ScreenContainer } from "@/presentation/components";
import { useRefreshControl } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { useVenueDate } from "@/presentation/screens/schedules/useVenueDate";
import { DateBar, type Period } from "./DateBar";
import { ReportSections } from "./ReportSections";

const DEFAULT_DAY_COUNT = 7;

function NoViews(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title="No views in this period"
      message="Figures appear as soon as guests open your published menu."
      action={{
        label: "Get your QR codes",
        onPress: () => navigation.navigate("Drawer", { screen: "Tables" }),
      }}
    />
  );
}

function Report({ query }: { query: ReportQuery }): ReactElement {
  const { currentData: report, error, refetch } = useGetAnalyticsReportQuery({ query });
  const refreshControl = useRefreshControl(() => refetch().unwrap());

  // A drawer screen stays mounted while another is displayed.
  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );

  if (!report && error) {
    return <ErrorState title="Couldn't load analytics" error={error} onRetry={() => refetch()} />;
  }
  if (!report) return <LoadingState message="Loading analytics" />;
  const hasEvents = Object.values(report.totals).some((count) => count > 0);
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      {hasEvents ? <ReportSections report={report} /> : <NoViews />}
    </ScrollView>
  );
}

export function AnalyticsScreen(): ReactElement {
  const today = useVenueDate();
  const [period, setPeriod] = useState<Period>(DEFAULT_DAY_COUNT);
  const [selectedMenuId, setSelectedMenuId] = useState<string | null>(null);
  const menu = useAppSelector(selectMenus).find(({ id }) => id === selectedMenuId);
  const range = typeof period === "number" ? getRangeEndingOn(today, period) : period;
  return (
    <ScreenContainer layout="fill">
      <DateBar
        period={period}
        range={range}
        menuId={menu?.id ?? null}
        onPeriodChange={setPeriod}
        onMenuChange={setSelectedMenuId}
      />
      <Report query={{ ...range, menuId: menu?.id }} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.screen, padding: SPACING.screen },
});
