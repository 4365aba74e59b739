export {
  useGetBillingOverviewQuery,
  useGetStoreProductsQuery,
  useListBillingHistoryInfiniteQuery,
} from "./billing.queries";
export {
  buyProduct,
  changeSubscriptionPeriod,
  restorePurchases,
  type PurchaseFlowResult,
} from "./purchases.thunks";
export { refreshBilling } from "./receipts.thunks";
