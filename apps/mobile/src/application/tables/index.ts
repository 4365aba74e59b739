export * from "./tables.selectors";
export * from "./tables.thunks";
export type { LocalTable } from "@/application/snapshot/collection.types";
