// What route-table.test.ts cannot derive from a route's schemas.
import { randomUUID } from "node:crypto";
import { addDays, getLocalDate } from "@cloche/domain";
import { TEST_PASSWORD } from "../../../../dev/test-logins";
import { saveCampaign } from "../features/campaigns/campaigns.service";
import { saveCategory } from "../features/categories/categories.service";
import { createJob } from "../features/jobs/jobs.service";
import { attachPhoto } from "../features/media/media.service";
import { media } from "../features/media/media.table";
import { saveMenu } from "../features/menus/menus.service";
import { saveProduct } from "../features/products/products.service";
import { reservations } from "../features/reservations/reservations.table";
import { saveTable } from "../features/tables/tables.service";
import { getUploadUrl } from "../features/uploads/upload-urls";
import { uploads } from "../features/uploads/uploads.table";
import type { VenueWrite } from "../features/venues/venue-scope";
import { SMALL_PHOTO } from "./photos";
import { createTeamRecords } from "./team-records";

/** Every route that needs no token. */
export const PUBLIC_ROUTES = [
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
  "GET /account/delete",
  "GET /account/delete/confirm",
  "GET /auth/link",
  "GET /guest-assets/:fileName",
  "GET /health",
  "GET /m/:slug",
  "GET /media/:id/:fileName",
  "GET /openapi.json",
  "GET /privacy",
  "GET /r/:token",
  "GET /ready",
  "GET /t/:code",
  "GET /terms",
  "POST /account/delete",
  "POST /account/delete/confirm",
  "POST /auth/magic",
  "POST /auth/password",
  "POST /auth/verify",
  "POST /billing/notifications/apple",
  "POST /billing/notifications/google",
  "POST /events",
  "POST /r/:token",
  "POST /reservations",
];

/**
 * Creates one record of each kind, with `text` as its name. A request's `menuId`, `menuIds`,
 * `someMenuId` and the `:id` in `/menus/:id` all take the `menuId` returned here.
 */
export async function createRecords(write: VenueWrite, text: string) {
  const { transaction, now, venue } = write;
  const venueId = venue.id;
  const [upload] = await transaction
    .insert(uploads)
    .values({
      venueId,
      kind: "image",
      widthPx: 2000,
      heightPx: 2000,
      sharpness: 100,
      createdAt: now,
    })
    .returning();
  const url = getUploadUrl(write.publicUrl, upload.id);

  const { id: menuId } = await saveMenu(write, randomUUID(), { name: text });
  const { id: replacementMenuId } = await saveMenu(write, randomUUID(), { name: text });
  const { id: categoryId } = await saveCategory(write, randomUUID(), {
    menuId,
    names: { en: text },
  });
  const { id: productId } = await saveProduct(write, randomUUID(), {
    categoryId,
    names: { en: text },
  });
  const { id: mediaId } = await attachPhoto(write, randomUUID(), { productId, url });
  const { id: campaignId } = await saveCampaign(write, randomUUID(), {
    menuId,
    title: text,
    endsAt: now.toISOString(),
  });
  const { id: tableId } = await saveTable(write, randomUUID(), { menuId, label: text });
  const { id: jobId } = await createJob(write, {
    id: randomUUID(),
    productId,
    photoUrls: [url, url, url],
    capture: { dishWidthCm: null, photos: [] },
  });
  const replacesMediaId = randomUUID();
  await transaction.insert(media).values({
    id: replacesMediaId,
    venueId,
    productId,
    kind: "model",
    status: "failed",
    position: 2,
  });
  const reservationId = randomUUID();
  await transaction.insert(reservations).values({
    id: reservationId,
    venueId,
    token: randomUUID(),
    name: text,
    contact: "guest@example.com",
    partySize: 2,
    at: now,
    lang: "en",
  });

  return {
    venueId,
    userId: venue.ownerId,
    uploadId: upload.id,
    url,
    menuId,
    replacementMenuId,
    designId: menuId,
    categoryId,
    productId,
    mediaId,
    replacesMediaId,
    campaignId,
    tableId,
    jobId,
    reservationId,
    ...(await createTeamRecords(write, text)),
  };
}

/** Valid values, by field name, for strings that must have a certain form. */
export const FIELD_VALUES = {
  currency: "EUR",
  email: "someone@example.com",
  timeZone: "Europe/Berlin",
};

/**
 * By route: `params`, `query` and `body` fields that replace the generated ones, the `file` to
 * upload, and `expectedCode` where even a valid request cannot succeed without an outside service.
 */
export const ROUTE_FIXTURES = {
  "DELETE /venue/membership": () => ({ expectedCode: "last_owner" }),
  "POST /billing/receipts": () => ({ expectedCode: "invalid_receipt" }),
  "POST /import": () => ({ expectedCode: "no_menu_found" }),
  "POST /import/confirm": ({ productId }) => ({
    body: { updates: [{ id: productId, patch: { price: "1.00" } }], categories: [] },
  }),
  "POST /import/file": () => ({ file: Buffer.from("name,price\nSoup,5.00\n") }),
  "POST /media": () => ({ file: SMALL_PHOTO }),
  "POST /members/:id/invitation": ({ invitedMemberId }) => ({ params: { id: invitedMemberId } }),
  "POST /reservations": () => ({
    body: {
      contact: "guest@example.com",
      at: `${addDays(getLocalDate(new Date(), "UTC"), 7)}T19:00`,
    },
  }),
  "PUT /categories/:id/product-order": ({ productId }) => ({ body: { ids: [productId] } }),
  "PUT /me/password": () => ({ body: { currentPassword: TEST_PASSWORD } }),
  "PUT /menus/:id/category-order": ({ categoryId }) => ({ body: { ids: [categoryId] } }),
  "PUT /products/:id/media-order": ({ replacesMediaId }) => ({ body: { ids: [replacesMediaId] } }),
  "PUT /venue/menu-order": ({ replacementMenuId }) => ({ body: { ids: [replacementMenuId] } }),
};
