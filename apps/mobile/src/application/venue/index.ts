export * from "./venue.selectors";
export * from "./venue.thunks";
