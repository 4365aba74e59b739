import type { Services } from "@cloche/server";
import { seedAnalytics } from "./analytics.step";
import { seedBilling } from "./billing.step";
import { seedDemoMenus } from "./demo-menus.step";
import { ensureDemoVenue } from "./demo-venue";
import { seedFreeVenue } from "./free-venue.step";
import { seedReservations } from "./reservations.step";
import type { SeedStep } from "./seed-step";
import { seedTeam } from "./team.step";

const SEED_STEPS: SeedStep[] = [
  seedDemoMenus,
  seedReservations,
  seedAnalytics,
  seedFreeVenue,
  seedBilling,
  seedTeam,
];

/** Runs, in order, the steps that this database has not completed. */
export async function seedDemo(services: Services): Promise<void> {
  const pool = services.database.$client;
  await pool.query("create table if not exists completed_seed_steps (name text primary key)");
  const { rows } = await pool.query<{ name: string }>("select name from completed_seed_steps");

  const demoVenueId = await ensureDemoVenue(services);
  for (const runStep of SEED_STEPS) {
    if (rows.some(({ name }) => name === runStep.name)) continue;
    await runStep(services, demoVenueId);
    await pool.query("insert into completed_seed_steps values ($1)", [runStep.name]);
  }
}
