export * from "./preferences.slice";
