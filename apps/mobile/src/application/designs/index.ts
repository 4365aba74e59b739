export * from "./designs.selectors";
export * from "./designs.thunks";
