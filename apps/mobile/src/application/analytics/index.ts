export { useGetAnalyticsReportQuery } from "./analytics.queries";
