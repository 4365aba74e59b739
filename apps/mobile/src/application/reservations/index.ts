export {
  invalidateReservationLists,
  selectPendingReservationCount,
  useAnswerReservationMutation,
  useGetReservationSummaryQuery,
  useListReservationsInfiniteQuery,
} from "./reservations.queries";
