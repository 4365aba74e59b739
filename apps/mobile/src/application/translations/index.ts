export * from "./translatable-text.rules";
export * from "./translations.thunks";
