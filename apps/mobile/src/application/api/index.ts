export { callApi } from "./api.thunks";
export { createQueryFn, serverApi, toQueryResult } from "./server.api";
