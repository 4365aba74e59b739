import { billingApi, type BillingHistoryPage } from "@cloche/domain";
import { createQueryFn, serverApi, toQueryResult } from "@/application/api";
import type { ThunkContext } from "@/application/store/store.types";
import type { StoreProduct } from "@/domain/billing/billing.interface";

const fetchHistoryPage = createQueryFn(billingApi.listHistory);

export const billingQueries = serverApi
  .enhanceEndpoints({ addTagTypes: ["Billing"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getBillingOverview: build.query({
        queryFn: createQueryFn(billingApi.getOverview),
        providesTags: ["Billing"],
      }),
      listBillingHistory: build.infiniteQuery<BillingHistoryPage, void, number>({
        infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
        queryFn: ({ pageParam: offset }, api) => fetchHistoryPage({ query: { offset } }, api),
        providesTags: ["Billing"],
      }),
      getStoreProducts: build.query<StoreProduct[], void>({
        queryFn: (_input, { extra }) =>
          toQueryResult((extra as ThunkContext).billing.getProducts()),
      }),
    }),
  });

export const {
  useGetBillingOverviewQuery,
  useGetStoreProductsQuery,
  useListBillingHistoryInfiniteQuery,
} = billingQueries;
