import { addInvitedMember, type Services, writeVenue } from "@cloche/server";
import { INVITED_EMAIL } from "../test-logins";

/** Adds an open invitation to the demo venue's three members. */
export async function seedTeam(services: Services, venueId: string): Promise<void> {
  await writeVenue(services, venueId, (write) =>
    addInvitedMember(write, { email: INVITED_EMAIL, role: "staff" }),
  );
}
