import { redeemReceipt, registerEndpoint, type Services } from "@cloche/server";
import type { FastifyInstance } from "fastify";
import { FakeStore } from "./fake-store";
import { fakeStoreApi } from "./fake-store.api";

export function registerFakeStoreRoutes(app: FastifyInstance, services: Services): void {
  const store = new FakeStore(services.database, services.clock);

  registerEndpoint(app, fakeStoreApi.createPurchase, ({ body }) => store.createPurchase(body));

  registerEndpoint(app, fakeStoreApi.getPurchase, async ({ params }) => ({
    isEntitled: await store.isEntitled(params.id),
  }));

  registerEndpoint(app, fakeStoreApi.sendEvent, async ({ params, body }) => {
    await redeemReceipt(services, await store.applyEvent(params.id, body.event));
  });
}
