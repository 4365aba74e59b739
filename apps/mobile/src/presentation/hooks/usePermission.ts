import { hasPermission, type Permission } from "@cloche/domain";
import { useCurrentVenue } from "@/application/session";

export function usePermission(permission: Permission): boolean {
  return hasPermission(useCurrentVenue().role, permission);
}
