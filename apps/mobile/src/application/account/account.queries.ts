import { accountApi } from "@cloche/domain";
import { createQueryFn, serverApi } from "@/application/api";

const accountQueries = serverApi.injectEndpoints({
  endpoints: (build) => ({
    listSoleOwnedVenues: build.query({
      queryFn: createQueryFn(accountApi.listSoleOwnedVenues),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useListSoleOwnedVenuesQuery } = accountQueries;
