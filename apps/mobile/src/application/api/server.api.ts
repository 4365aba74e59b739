import type { Endpoint, EndpointInput, EndpointResponse } from "@cloche/domain";
import { createApi, fakeBaseQuery, type BaseQueryApi } from "@reduxjs/toolkit/query/react";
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
  endpoints: () => ({}),
});

/** RTK Query reserves `undefined` for "no result yet", so a 204 response is `null`. */
type QueryData<E extends Endpoint> =
  EndpointResponse<E> extends undefined ? null : EndpointResponse<E>;

type QueryFn<E extends Endpoint> = (
  input: EndpointInput<E>,
  api: BaseQueryApi,
) => Promise<{ data: QueryData<E> } | { error: RequestFailure }>;

/** Returns the `queryFn` of a query or mutation that calls `endpoint`, typed by the contract. */
export function createQueryFn<E extends Endpoint>(
  endpoint: E,
  options?: RequestOptions,
): QueryFn<E> {
  return async (input, { dispatch }) => {
    try {
      const data = await dispatch(callApi(endpoint, input, options));
      return { data: (data ?? null) as QueryData<E> };
    } catch (error) {
      if (error instanceof RequestError) return { error: error.toFailure() };
      throw error;
    }
  };
}
