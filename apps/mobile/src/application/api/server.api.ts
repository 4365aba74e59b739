import type { Endpoint, EndpointInput, EndpointResponse } from "@cloche/domain";
import { createApi, fakeBaseQuery, type BaseQueryApi } from "@reduxjs/toolkit/query/react";
import type { AppDispatch } from "@/application/store/store.types";
import { refreshRequested } from "@/application/sync/sync.slice";
import type { RequestOptions } from "@/domain/api/api-client.interface";
import { RequestError, type RequestFailure } from "@/domain/api/request.error";
import { callApi } from "./api.thunks";

/**
 * Caches server data that needs a connection. Each feature injects its endpoints. The cache is
 * emptied on sign-out and on a change of venue.
 */
export const serverApi = createApi({
  reducerPath: "serverApi",
  baseQuery: fakeBaseQuery<RequestFailure>(),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  // A feature that selects its results from `RootState` declares its tags here, for that type.
  tagTypes: ["ReservationList", "ReservationSummary"],
  endpoints: () => ({}),
});

/** RTK Query reserves `undefined` for "no result yet", so a 204 response is `null`. */
type QueryData<E extends Endpoint> =
  EndpointResponse<E> extends undefined ? null : EndpointResponse<E>;

type QueryResult<Data> = { data: Data } | { error: RequestFailure };

type QueryFn<E extends Endpoint> = (
  input: EndpointInput<E>,
  api: BaseQueryApi,
) => Promise<QueryResult<QueryData<E>>>;

export async function toQueryResult<Data>(request: Promise<Data>): Promise<QueryResult<Data>> {
  try {
    return { data: await request };
  } catch (error) {
    if (error instanceof RequestError) return { error: error.toFailure() };
    throw error;
  }
}

/** Returns the `queryFn` of a query or mutation that calls `endpoint`, typed by the contract. */
export function createQueryFn<E extends Endpoint>(
  endpoint: E,
  options?: RequestOptions,
): QueryFn<E> {
  return async (input, { dispatch }: { dispatch: AppDispatch }) => {
    async function fetchData(): Promise<QueryData<E>> {
      const data = await dispatch(callApi(endpoint, input, options));
      return (data ?? null) as QueryData<E>;
    }
    const result = await toQueryResult(fetchData());
    // The user's role has changed, or their membership has ended.
    if ("error" in result && result.error.status === 403) dispatch(refreshRequested());
    return result;
  };
}
