export * from "./campaigns.selectors";
export * from "./campaigns.thunks";
