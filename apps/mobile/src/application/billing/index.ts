export {
  useGetBillingOverviewQuery,
  useGetStoreProductsQuery,
  useListBillingHistoryInfiniteQuery,
} from "./billing.queries";
export {
  buyProduct,
  changeSubscriptionPeriod,
  restorePurchases,
  type PurchaseOutcome,
} from "./purchases.thunks";
export { refreshBilling } from "./receipts.thunks";
