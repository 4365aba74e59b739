import {
  getGenerationPeriod,
  type Role,
  type User,
  type UserVenue,
  type Venue,
  type VenuePatch,
} from "@cloche/domain";
import { and, eq } from "drizzle-orm";
import { getOnlyRow, type Queryable, type Transaction } from "../../infrastructure/database";
import type { Services } from "../../services";
import { moveReservationsToTimeZone } from "../reservations/time-zone.service";
import { members } from "./members.table";
import { generateRandomCode } from "./random-code";
import { retiredSlugs } from "./retired-slugs.table";
import type { VenueScope, VenueWrite } from "./venue-scope";
import { type VenueRow, venues } from "./venues.table";

export type NewVenue = Omit<typeof venues.$inferInsert, "ownerId" | "slug"> & { slug?: string };

const MAX_SLUG_STEM_LENGTH = 40;
const SLUG_SUFFIX_LENGTH = 6;

/** `genUsed` and `genPeriodStart` describe the period that contains `now`. */
export function toVenue({ venue, now, publicUrl }: Omit<VenueScope, "transaction">): Venue {
  const period = getGenerationPeriod(venue, now);
  return {
    ...venue,
    url: `${publicUrl}/m/${venue.slug}`,
    planRenewsAt: venue.planRenewsAt?.toISOString() ?? null,
    genUsed: period.usedCount,
    genPeriodStart: period.startsAt.toISOString(),
  };
}

/** Keeps Latin letters and digits; the result is empty for a name in another script. */
function createSlugStem(name: string): string {
  const unaccentedName = name
    .normalize("NFKD")
    .replace(/[\p{M}'’]/gu, "")
    .toLowerCase();
  return (
    unaccentedName
      .slice(0, MAX_SLUG_STEM_LENGTH)
      .match(/[a-z0-9]+/g)
      ?.join("-") ?? ""
  );
}

export async function addMember(
  database: Queryable,
  venueId: string,
  user: User,
  role: Role,
): Promise<void> {
  await database
    .insert(members)
    .values({ venueId, userId: user.id, role, invitedEmail: user.email, status: "active" });
}

function appendRandomSuffix(stem: string): string {
  return [stem, generateRandomCode(SLUG_SUFFIX_LENGTH)].filter(Boolean).join("-");
}

/** Creates a venue with its owner's membership. A taken, retired or empty slug gets a suffix. */
export async function createVenue(
  transaction: Transaction,
  owner: User,
  fields: NewVenue,
): Promise<VenueRow> {
  const stem = fields.slug ?? createSlugStem(fields.name);
  for (let slug = stem || appendRandomSuffix(stem); ; slug = appendRandomSuffix(stem)) {
    const isRetired = (await transaction.$count(retiredSlugs, eq(retiredSlugs.slug, slug))) > 0;
    if (isRetired) continue;
    const [venue] = await transaction
      .insert(venues)
      .values({ ...fields, ownerId: owner.id, slug })
      .onConflictDoNothing({ target: venues.slug })
      .returning();
    if (venue) {
      await addMember(transaction, venue.id, owner, "owner");
      return venue;
    }
  }
}

export async function findVenueBySlug(
  database: Queryable,
  slug: string,
): Promise<VenueRow | undefined> {
  const [venue] = await database.select().from(venues).where(eq(venues.slug, slug.toLowerCase()));
  return venue;
}

export async function listUserVenues(
  { database, clock, publicUrl }: Services,
  userId: string,
): Promise<UserVenue[]> {
  const rows = await database
    .select({ venue: venues, role: members.role })
    .from(members)
    .innerJoin(venues, eq(venues.id, members.venueId))
    .where(and(eq(members.userId, userId), eq(members.status, "active")))
    .orderBy(members.createdAt, members.id);
  return rows.map(({ venue, role }) => ({
    ...toVenue({ venue, now: clock.now(), publicUrl }),
    role,
  }));
}

/** Updates the venue's row, and `write.venue` with it. */
export async function updateVenueRow(write: VenueWrite, fields: Partial<VenueRow>): Promise<void> {
  const { id, revision } = write.venue;
  // `revision` keeps the statement valid when `fields` is empty.
  write.venue = getOnlyRow(
    await write.transaction
      .update(venues)
      .set({ ...fields, revision })
      .where(eq(venues.id, id))
      .returning(),
  );
}

export async function updateVenue(write: VenueWrite, patch: VenuePatch): Promise<Venue> {
  if (patch.timeZone) await moveReservationsToTimeZone(write, patch.timeZone);
  await updateVenueRow(write, patch);
  return toVenue(write);
}
