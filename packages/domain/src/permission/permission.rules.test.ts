import { expect, test } from "vitest";
import { hasPermission, ROLES } from "./permission.rules";

test.each([
  ["availability:write", ["owner", "manager", "staff"]],
  ["reservations:manage", ["owner", "manager", "staff"]],
  ["menu:write", ["owner", "manager"]],
  ["analytics:read", ["owner", "manager"]],
  ["team:manage", ["owner"]],
  ["billing:manage", ["owner"]],
])("%s is granted to %j", (permission, expectedRoles) => {
  expect(ROLES.filter((role) => hasPermission(role, permission))).toEqual(expectedRoles);
});
