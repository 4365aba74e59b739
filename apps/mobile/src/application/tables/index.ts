export * from "./code-export.selectors";
export * from "./code-export.thunks";
export * from "./tables.selectors";
export * from "./tables.thunks";
export type { LocalTable } from "@/application/snapshot/collection.types";
