export * from "./product-count.selectors";
export * from "./products.selectors";
export * from "./products.thunks";
