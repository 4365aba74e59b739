import { createContext, use } from "react";
import type { AppServices } from "@/domain/services.interface";

export const ServicesContext = createContext<AppServices | null>(null);

/** Returns the services that the entry point passed to `createApp`. */
export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
