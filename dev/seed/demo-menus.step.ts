import { randomUUID } from "node:crypto";
import { type Capture, type CaptureAngle, DAY_MS } from "@cloche/domain";
import {
  attachPhoto,
  createJob,
  createTables,
  getUploadUrl,
  refundGeneration,
  saveCampaign,
  saveCategory,
  saveMenu,
  saveProduct,
  type Services,
  storeImage,
  updateDesign,
  updateVenue,
  type VenueWrite,
  writeVenue,
} from "@cloche/server";
import { readCaptureDirectory } from "../reconstruction/capture-directory";
import {
  getSampleDishDirectory,
  SAMPLE_DISH_NAMES,
  type SampleDishName,
} from "../sample-dishes/sample-dishes";
import { renderCampaignImage, renderCover, renderLogo } from "./demo-content/artwork";
import type { DemoCategory, DemoProduct } from "./demo-content/demo-category";
import { STARTERS } from "./demo-content/starters";
import {
  DEMO_CAMPAIGN,
  DEMO_DESIGN,
  DEMO_LANGUAGES,
  DEMO_TABLE_LABELS,
  DEMO_VENUE,
  type DemoMenu,
  KIDS_MENU,
  MAIN_MENU,
} from "./demo-content/venue";

const CAMPAIGN_DURATION_MS = 21 * DAY_MS;

type ImageUploader = (bytes: Uint8Array) => Promise<string>;

interface UploadedSample {
  name: SampleDishName;
  urls: Record<CaptureAngle, string>;
  capture: Capture;
}

interface CreatedMenu {
  menuId: string;
  categoryIds: Map<DemoCategory, string>;
}

async function uploadSample(
  name: SampleDishName,
  uploadImage: ImageUploader,
): Promise<UploadedSample> {
  const { photos, capture } = await readCaptureDirectory(getSampleDishDirectory(name));
  const [front, oblique, top] = await Promise.all([
    uploadImage(photos.front),
    uploadImage(photos.oblique),
    uploadImage(photos.top),
  ]);
  return { name, urls: { front, oblique, top }, capture };
}

async function addSampleMedia(
  write: VenueWrite,
  productId: string,
  { urls, capture }: UploadedSample,
): Promise<void> {
  await attachPhoto(write, randomUUID(), { productId, url: urls.oblique });
  const photoUrls = [urls.front, urls.oblique, urls.top];
  const job = await createJob(write, { id: randomUUID(), productId, photoUrls, capture });
  await refundGeneration(write, job.id);
}

async function createDemoProduct(
  write: VenueWrite,
  { sampleDish, variants = [], ...fields }: DemoProduct,
  samples: UploadedSample[],
): Promise<void> {
  const product = await saveProduct(write, randomUUID(), {
    ...fields,
    variants: variants.map((variant) => ({ id: randomUUID(), ...variant })),
  });
  const sample = samples.find(({ name }) => name === sampleDish);
  if (sample) await addSampleMedia(write, product.id, sample);
}

async function createDemoMenu(
  write: VenueWrite,
  { categories, ...fields }: DemoMenu,
  samples: UploadedSample[],
): Promise<CreatedMenu> {
  const menuId = randomUUID();
  await saveMenu(write, menuId, { ...fields, languages: DEMO_LANGUAGES, published: true });
  const categoryIds = new Map<DemoCategory, string>();
  for (const category of categories) {
    const categoryId = randomUUID();
    categoryIds.set(category, categoryId);
    await saveCategory(write, categoryId, { menuId, names: category.names });
    for (const product of category.products) {
      await createDemoProduct(write, { ...product, categoryId }, samples);
    }
  }
  return { menuId, categoryIds };
}

/** Adds the venue's details, menus and tables, and queues a free 3D job for each sample dish. */
export async function seedDemoMenus(services: Services, demoVenueId: string): Promise<void> {
  async function uploadImage(bytes: Uint8Array): Promise<string> {
    return getUploadUrl(services.publicUrl, await storeImage(services, demoVenueId, bytes));
  }

  const [logoUrl, coverUrl, imageUrl, ...samples] = await Promise.all([
    renderLogo().then(uploadImage),
    renderCover().then(uploadImage),
    renderCampaignImage().then(uploadImage),
    ...SAMPLE_DISH_NAMES.map((name) => uploadSample(name, uploadImage)),
  ]);

  await writeVenue(services, demoVenueId, async (write) => {
    await updateVenue(write, DEMO_VENUE);
    const mainMenu = await createDemoMenu(write, MAIN_MENU, samples);
    const kidsMenu = await createDemoMenu(write, KIDS_MENU, samples);
    for (const { menuId } of [mainMenu, kidsMenu]) {
      await updateDesign(write, menuId, { ...DEMO_DESIGN, logoUrl, coverUrl });
    }
    await saveCampaign(write, randomUUID(), {
      ...DEMO_CAMPAIGN,
      menuId: mainMenu.menuId,
      categoryId: mainMenu.categoryIds.get(STARTERS),
      imageUrl,
      endsAt: new Date(write.now.getTime() + CAMPAIGN_DURATION_MS).toISOString(),
    });
    const tables = DEMO_TABLE_LABELS.map((label) => ({ id: randomUUID(), label }));
    await createTables(write, mainMenu.menuId, tables);
  });
}
