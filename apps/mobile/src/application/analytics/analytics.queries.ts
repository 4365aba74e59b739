import { analyticsApi } from "@cloche/domain";
import { createQueryFn, serverApi } from "@/application/api";

const analyticsQueries = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getAnalyticsReport: build.query({ queryFn: createQueryFn(analyticsApi.getReport) }),
  }),
});

export const { useGetAnalyticsReportQuery } = analyticsQueries;
