export const TEST_PASSWORD = "cloche-dev-password";

export const DEMO_VENUE_SLUG = "demo";

/** The first three are members of the demo venue. `free` owns a second venue on the free plan. */
export const TEST_EMAILS = {
  owner: "owner@example.com",
  manager: "manager@example.com",
  staff: "staff@example.com",
  free: "free@example.com",
} as const;

/** Has no account yet. Signing up with it offers to join the demo venue. */
export const INVITED_EMAIL = "invited@example.com";
