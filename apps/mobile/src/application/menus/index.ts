export * from "./menus.selectors";
export * from "./menus.thunks";
