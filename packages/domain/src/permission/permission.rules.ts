export const ROLES = ["owner", "manager", "staff"] as const;

export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  "menu:read": ["owner", "manager", "staff"],
  "availability:write": ["owner", "manager", "staff"],
  "reservations:manage": ["owner", "manager", "staff"],
  "menu:write": ["owner", "manager"],
  "tables:manage": ["owner", "manager"],
  "analytics:read": ["owner", "manager"],
  "venue:write": ["owner", "manager"],
  "venue:delete": ["owner"],
  "team:manage": ["owner"],
  "billing:manage": ["owner"],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}
