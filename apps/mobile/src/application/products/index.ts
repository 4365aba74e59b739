export * from "./products.selectors";
export * from "./products.thunks";
