import { randomBytes } from "node:crypto";
import type { Role } from "@cloche/domain";
import {
  addMember,
  createSession,
  createUser,
  createVenue,
  hashPassword,
  type NewVenue,
  runTransaction,
  type Services,
} from "@cloche/server";
import { TEST_PASSWORD } from "../test-logins";
import type { TestVenueAccounts } from "./control.api";

type Login = TestVenueAccounts["logins"][Role];

const DEFAULT_VENUE = {
  name: "Test Kitchen",
  type: "restaurant",
  defaultLang: "en",
  timeZone: "Europe/Berlin",
  currency: "EUR",
  plan: "premium",
} as const;

const DISPLAY_NAME_BY_ROLE = { owner: "Owner", manager: "Manager", staff: "Staff" };

let testPasswordHash: Promise<string> | undefined;

export function getTestPasswordHash(): Promise<string> {
  return (testPasswordHash ??= hashPassword(TEST_PASSWORD));
}

/** Creates a venue with a signed-in user for each role. Without `emails`, addresses are random. */
export async function createVenueAccounts(
  { database, clock }: Services,
  fields: Partial<NewVenue> = {},
  emails?: Record<Role, string>,
): Promise<TestVenueAccounts> {
  const passwordHash = await getTestPasswordHash();
  const suffix = randomBytes(5).toString("hex");
  const describeUser = (role: Role): Parameters<typeof createUser>[1] => ({
    email: emails?.[role] ?? `${role}-${suffix}@example.com`,
    displayName: DISPLAY_NAME_BY_ROLE[role],
    passwordHash,
  });

  return runTransaction(database, async (transaction) => {
    const owner = await createUser(transaction, describeUser("owner"));
    const { id, slug } = await createVenue(transaction, owner, {
      ...DEFAULT_VENUE,
      slug: `test-${suffix}`,
      genPeriodStart: clock.now(),
      ...fields,
    });

    async function createLogin(role: Role): Promise<Login> {
      const user = role === "owner" ? owner : await createUser(transaction, describeUser(role));
      if (user !== owner) await addMember(transaction, id, user, role);
      return {
        userId: user.id,
        email: user.email,
        token: await createSession(transaction, user.id),
      };
    }

    const logins = {
      owner: await createLogin("owner"),
      manager: await createLogin("manager"),
      staff: await createLogin("staff"),
    };
    return { id, slug, password: TEST_PASSWORD, logins };
  });
}
