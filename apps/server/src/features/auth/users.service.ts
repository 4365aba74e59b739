import { ApiError, type User } from "@cloche/domain";
import { eq } from "drizzle-orm";
import { getOnlyRow, type Queryable, type Transaction } from "../../infrastructure/database";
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

function requireUser([user]: UserRow[], userId: string): UserRow {
  if (!user) throw new ApiError("unauthenticated", `User ${userId} was deleted`);
  return user;
}

export async function getUser(database: Queryable, userId: string): Promise<UserRow> {
  return requireUser(await database.select().from(users).where(eq(users.id, userId)), userId);
}

/** Keeps the user from gaining a venue while their account is deleted. Take it before a venue's. */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const query = transaction.select().from(users).where(eq(users.id, userId)).for("no key update");
  return requireUser(await query, userId);
}

export async function updateUser(
  database: Queryable,
  userId: string,
  fields: Partial<Pick<UserRow, "displayName" | "passwordHash">>,
): Promise<void> {
  await database.update(users).set(fields).where(eq(users.id, userId));
}

export function toUser({ id, email, displayName }: UserRow): User {
  return { id, email, displayName };
}
