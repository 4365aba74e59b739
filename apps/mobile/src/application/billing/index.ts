export { useGetBillingOverviewQuery, useGetStoreProductsQuery } from "./billing.queries";
export { buyProduct, restorePurchases, type PurchaseOutcome } from "./purchases.thunks";
export { refreshBilling } from "./receipts.thunks";
