import type { Member } from "@cloche/domain";

export const OWNER_WARNING = "An owner can change the plan, remove you and delete the venue.";

export function getMemberName({ displayName, invitedEmail }: Member): string {
  return displayName ?? invitedEmail;
}
