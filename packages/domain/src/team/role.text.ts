import type { Role } from "../permission/permission.rules";

export const ROLE_NAMES: Record<Role, string> = {
  owner: "Owner",
  manager: "Manager",
  staff: "Staff",
};

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: "Everything, including the team and the plan",
  manager: "Menus, design, tables, reservations and analytics",
  staff: "Sold-out items and reservations",
};
