export * from "./product-count.selectors";
export * from "./product-filter.selectors";
export * from "./products.selectors";
export * from "./products.thunks";
