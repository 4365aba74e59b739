import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import {
  jobApi,
  type JobErrorCode,
  mediaApi,
  menuApi,
  type ModelJob,
  productApi,
  sessionApi,
} from "@cloche/domain";
import { StartupError } from "@cloche/server/config";
import { DEMO_VENUE_SLUG, TEST_EMAILS, TEST_PASSWORD } from "../test-logins";
import { ApiClient } from "../testing/api-client";
import type { DishArguments } from "./dish-arguments";

const POLL_INTERVAL_MS = 500;

const JOB_ERROR_MESSAGES: Record<JobErrorCode, string> = {
  no_dish_found: "A photo shows no dish",
  different_dishes: "The photos show different dishes",
  duplicate_photos: "Two photos show the same view",
  dish_cut_off: "A photo cuts off the dish",
  cameras_not_recovered:
    "The camera angles are unclear; pass the front, 45° and top photos in that order",
  model_mismatch: "The model does not match the photos; keep the dish still between them",
  generation_failed: "The worker failed; see the dev server's output",
};

type ProgressListener = (job: ModelJob) => void;

async function signInAsDemoOwner(
  serverUrl: string,
): Promise<{ client: ApiClient; venueUrl: string }> {
  const body = { email: TEST_EMAILS.owner, password: TEST_PASSWORD };
  const { token } = await new ApiClient(serverUrl).callEndpoint(sessionApi.signInWithPassword, {
    body,
  });
  const { venues } = await new ApiClient(serverUrl, { token }).callEndpoint(
    sessionApi.getCurrentUser,
  );
  const venue = venues.find(({ slug }) => slug === DEMO_VENUE_SLUG);
  if (!venue) throw new StartupError(`${TEST_EMAILS.owner} has no venue "${DEMO_VENUE_SLUG}"`);
  return { client: new ApiClient(serverUrl, { token, venueId: venue.id }), venueUrl: venue.url };
}

async function getPublishedCategoryId(client: ApiClient): Promise<string> {
  const { menus } = await client.callEndpoint(menuApi.listMenus);
  for (const { id } of menus.filter(({ published }) => published)) {
    const { categories } = await client.callEndpoint(menuApi.getMenu, { params: { id } });
    if (categories[0]) return categories[0].id;
  }
  throw new StartupError("The demo venue has no published menu with a category");
}

async function uploadPhoto(client: ApiClient, photoPath: string): Promise<string> {
  const bytes = await readFile(photoPath).catch((error: unknown) => {
    throw new StartupError(`Cannot read ${photoPath}: ${(error as Error).message}`);
  });
  const { body } = await client.sendFile(mediaApi.uploadImage, bytes);
  if ("code" in body) throw new StartupError(`The server refused ${photoPath}: ${body.message}`);
  return body.url;
}

async function startJob(
  client: ApiClient,
  productId: string,
  photoUrls: string[],
  dishWidthCm: number,
): Promise<string> {
  const request = { id: randomUUID(), productId, photoUrls, capture: { dishWidthCm } };
  const { body } = await client.requestEndpoint(jobApi.createJob, { body: request });
  if (!("code" in body)) return body.id;
  throw new StartupError(
    body.code === "no_generations_left"
      ? "The demo venue has no generations left: buy credits from the app's fake store, or restart the server with another DATABASE_URL"
      : body.message,
  );
}

async function waitUntilJobReady(
  client: ApiClient,
  id: string,
  onProgress: ProgressListener,
): Promise<void> {
  for (;;) {
    const job = await client.callEndpoint(jobApi.getJob, { params: { id } });
    if (job.error) throw new StartupError(`${JOB_ERROR_MESSAGES[job.error]} (${job.error})`);
    if (job.status === "ready") return;
    onProgress(job);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Adds a product with a 3D model to the demo menu and returns its guest URL. A failure adds none. */
export async function addDish(
  serverUrl: string,
  { photoPaths, dishWidthCm, name }: DishArguments,
  onProgress: ProgressListener,
): Promise<string> {
  const { client, venueUrl } = await signInAsDemoOwner(serverUrl);
  const categoryId = await getPublishedCategoryId(client);
  const photoUrls = await Promise.all(
    photoPaths.map((photoPath) => uploadPhoto(client, photoPath)),
  );

  const params = { id: randomUUID() };
  await client.callEndpoint(productApi.putProduct, {
    params,
    body: { categoryId, names: { en: name }, price: null, isNew: true },
  });
  try {
    const jobId = await startJob(client, params.id, photoUrls, dishWidthCm);
    await waitUntilJobReady(client, jobId, onProgress);
  } catch (error) {
    await client.callEndpoint(productApi.deleteProduct, { params });
    throw error;
  }
  return `${venueUrl}?dish=${params.id}`;
}
