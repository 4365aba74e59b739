import { ApiError, type User } from "@cloche/domain";
import { eq } from "drizzle-orm";
import { getOnlyRow, type Queryable } from "../../infrastructure/database";
import { type UserRow, users } from "./users.table";

export async function createUser(
  database: Queryable,
  user: Pick<UserRow, "email" | "displayName" | "passwordHash">,
): Promise<UserRow> {
  return getOnlyRow(await database.insert(users).values(user).returning());
}

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

export async function getUser(database: Queryable, userId: string): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError("unauthenticated", `User ${userId} was deleted`);
  return user;
}

export function toUser({ id, email, displayName }: UserRow): User {
  return { id, email, displayName };
}
