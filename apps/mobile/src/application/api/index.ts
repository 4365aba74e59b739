export { callApi } from "./api.thunks";
export { createQueryFn, serverApi } from "./server.api";
