export * from "./import.thunks";
