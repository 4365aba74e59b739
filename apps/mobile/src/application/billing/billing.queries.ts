import { billingApi } from "@cloche/domain";
import { createQueryFn, serverApi, toQueryResult } from "@/application/api";
import type { ThunkContext } from "@/application/store/store.types";
import type { StoreProduct } from "@/domain/billing/billing.interface";

export const billingQueries = serverApi
  .enhanceEndpoints({ addTagTypes: ["Billing"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getBillingOverview: build.query({
        queryFn: createQueryFn(billingApi.getOverview),
        providesTags: ["Billing"],
      }),
      getStoreProducts: build.query<StoreProduct[], void>({
        queryFn: (_input, { extra }) =>
          toQueryResult((extra as ThunkContext).billing.getProducts()),
      }),
    }),
  });

export const { useGetBillingOverviewQuery, useGetStoreProductsQuery } = billingQueries;
