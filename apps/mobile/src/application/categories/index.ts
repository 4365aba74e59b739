export * from "./categories.selectors";
export * from "./categories.thunks";
