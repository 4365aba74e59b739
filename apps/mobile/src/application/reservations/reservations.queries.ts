import { reservationApi, type ReservationListName, type ReservationPage } from "@cloche/domain";
import { createQueryFn, serverApi } from "@/application/api";
import type { RootState } from "@/application/store/store.types";

const fetchPage = createQueryFn(reservationApi.listReservations);

const reservationQueries = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getReservationSummary: build.query({
      queryFn: createQueryFn(reservationApi.getSummary),
      providesTags: ["ReservationSummary"],
    }),
    listReservations: build.infiniteQuery<ReservationPage, ReservationListName, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => (page.hasMore ? page.reservations.at(-1)?.id : undefined),
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        fetchPage({ query: { list: queryArg, afterReservationId: pageParam ?? undefined } }, api),
      providesTags: ["ReservationList"],
    }),
    answerReservation: build.mutation({
      queryFn: createQueryFn(reservationApi.answerReservation),
      invalidatesTags: ["ReservationList", "ReservationSummary"],
    }),
  }),
});

export const {
  useAnswerReservationMutation,
  useGetReservationSummaryQuery,
  useListReservationsInfiniteQuery,
} = reservationQueries;

const selectSummary = reservationQueries.endpoints.getReservationSummary.select({});

export function selectPendingReservationCount(state: RootState): number {
  return selectSummary(state).data?.pendingCount ?? 0;
}

export function invalidateReservationLists(): ReturnType<
  typeof reservationQueries.util.invalidateTags
> {
  return reservationQueries.util.invalidateTags(["ReservationList"]);
}
