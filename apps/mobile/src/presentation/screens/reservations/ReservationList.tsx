import {
  getLocalDate,
  type Reservation,
  type ReservationListName,
  type ReservationPage,
} from "@cloche/domain";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useListReservationsInfiniteQuery } from "@/application/reservations";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import { ErrorState, LoadingState, SectionHeader, Text } from "@/presentation/components";
import { useRefreshControl } from "@/presentation/hooks";
import { useVenueDate } from "@/presentation/screens/schedules/useVenueDate";
import { formatCount } from "@/presentation/text/count.text";
import { NoReservations } from "./NoReservations";
import { formatDay } from "./reservation.text";
import { ReservationRow } from "./ReservationRow";
import type { AnswerActions } from "./useAnswerFlow";

type Row =
  | { type: "day"; key: string; date: string; covers: number }
  | { type: "reservation"; key: string; reservation: Reservation };

interface ReservationListProps {
  list: ReservationListName;
  actions: AnswerActions;
}

function createRows(pages: ReservationPage[], timeZone: string): Row[] {
  const rows: Row[] = [];
  let previousDate: string | undefined;
  for (const { reservations, coversByDate } of pages) {
    for (const reservation of reservations) {
      const date = getLocalDate(reservation.at, timeZone);
      if (date !== previousDate) {
        rows.push({ type: "day", key: date, date, covers: coversByDate[date] ?? 0 });
      }
      rows.push({ type: "reservation", key: reservation.id, reservation });
      previousDate = date;
    }
  }
  return rows;
}

function DayHeader({ date, covers }: { date: string; covers: number }): ReactElement {
  const today = useVenueDate();
  return (
    <View style={styles.day}>
      <SectionHeader
        title={formatDay(date, today)}
        trailing={
          <Text variant="label" color="textMuted">
            {`${formatCount(covers, "cover")} booked`}
          </Text>
        }
      />
    </View>
  );
}

export function ReservationList({ list, actions }: ReservationListProps): ReactElement {
  const { timeZone } = useCurrentVenue();
  const { data, error, hasNextPage, fetchNextPage, refetch } =
    useListReservationsInfiniteQuery(list);
  const refreshControl = useRefreshControl(() => refetch().unwrap());
  const rows = useMemo(() => createRows(data?.pages ?? [], timeZone), [data, timeZone]);

  if (!data && error) {
    return (
      <ErrorState title="Couldn't load reservations" error={error} onRetry={() => refetch()} />
    );
  }
  if (!data) return <LoadingState message="Loading reservations" />;
  return (
    <FlashList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) =>
        item.type === "day" ? (
          <DayHeader date={item.date} covers={item.covers} />
        ) : (
          <ReservationRow
            reservation={item.reservation}
            actions={list === "past" ? undefined : actions}
          />
        )
      }
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage();
      }}
      // Otherwise a request for an earlier day would arrive above the visible rows.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={<NoReservations list={list} />}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  day: { paddingTop: SPACING.lg },
});
