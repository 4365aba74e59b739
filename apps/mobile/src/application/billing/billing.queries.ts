import { billingApi } from "@cloche/domain";
import { createQueryFn, serverApi } from "@/application/api";
import type { ThunkContext } from "@/application/store/store.types";
import { RequestError } from "@/domain/api/request.error";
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
        async queryFn(_input, { extra }) {
          try {
            return { data: await (extra as ThunkContext).billing.getProducts() };
          } catch (error) {
            if (error instanceof RequestError) return { error: error.toFailure() };
            throw error;
          }
        },
      }),
    }),
  });

export const { useGetBillingOverviewQuery, useGetStoreProductsQuery } = billingQueries;
