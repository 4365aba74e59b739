import type { Endpoint, EndpointInput, EndpointResponse } from "@cloche/domain";
import { sessionExpired } from "@/application/session/session.slice";
import type { AppThunk } from "@/application/store/store.types";
import { reachabilityChanged } from "@/application/sync/sync.slice";
import type { ApiResponse, RequestOptions } from "@/domain/api/api-client.interface";
import { NETWORK_ERROR_CODE, RequestError } from "@/domain/api/request.error";

function recordReachability(isReachable: boolean): AppThunk {
  return (dispatch, getState) => {
    if (getState().sync.isServerReachable !== isReachable)
      dispatch(reachabilityChanged(isReachable));
  };
}

/** Runs `request`, and records what its result says about the connection and the session. */
export function trackRequest<Result>(request: () => Promise<Result>): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const { sessionId } = getState().session;
    try {
      const result = await request();
      dispatch(recordReachability(true));
      return result;
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      dispatch(recordReachability(error.code !== NETWORK_ERROR_CODE));
      const isTokenRefused = error.code === "unauthenticated";
      if (isTokenRefused && getState().session.sessionId === sessionId) dispatch(sessionExpired());
      throw error;
    }
  };
}

/** As `callApi`, with the response's ETag and venue revision. */
export function sendRequest<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: RequestOptions,
): AppThunk<Promise<ApiResponse<EndpointResponse<E>>>> {
  return (dispatch, getState, { api }) => {
    const venueId = getState().session.currentVenueId ?? undefined;
    return dispatch(trackRequest(() => api.sendRequest(endpoint, input, { venueId, ...options })));
  };
}

/**
 * Calls `endpoint` for the current user and venue, without the outbox.
 * @throws RequestError
 */
export function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options?: RequestOptions,
): AppThunk<Promise<EndpointResponse<E>>> {
  return async (dispatch) => (await dispatch(sendRequest(endpoint, input, options))).data;
}
