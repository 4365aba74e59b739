import { randomUUID } from "node:crypto";
import {
  type Campaign,
  campaignApi,
  type Category,
  categoryApi,
  type Design,
  designApi,
  type EndpointInput,
  HOUR_MS,
  type Media,
  mediaApi,
  type Menu,
  menuApi,
  type MenuSnapshot,
  type Product,
  productApi,
  type Reservation,
  reservationApi,
  type ReservationListName,
  type Table,
  tableApi,
  type UserVenue,
  sessionApi,
} from "@cloche/domain";
import { ApiClient } from "./api-client";
import type { TestVenueAccounts } from "./control.api";

type MenuFields = EndpointInput<typeof menuApi.putMenu>["body"];
type CategoryFields = EndpointInput<typeof categoryApi.putCategory>["body"];
type ProductFields = EndpointInput<typeof productApi.putProduct>["body"];
type CampaignFields = EndpointInput<typeof campaignApi.putCampaign>["body"];
type DesignFields = EndpointInput<typeof designApi.updateDesign>["body"];

/** A venue that one test has to itself: a client for each role, and shortcuts that use the owner's. */
export class TestVenue implements TestVenueAccounts {
  readonly id: string;
  readonly slug: string;
  readonly password: string;
  readonly logins: TestVenueAccounts["logins"];
  readonly owner: ApiClient;
  readonly manager: ApiClient;
  readonly staff: ApiClient;

  constructor(serverUrl: string, { id, slug, password, logins }: TestVenueAccounts) {
    this.id = id;
    this.slug = slug;
    this.password = password;
    this.logins = logins;
    this.owner = new ApiClient(serverUrl, { venueId: id, token: logins.owner.token });
    this.manager = new ApiClient(serverUrl, { venueId: id, token: logins.manager.token });
    this.staff = new ApiClient(serverUrl, { venueId: id, token: logins.staff.token });
  }

  createMenu(fields?: MenuFields): Promise<Menu> {
    const body = { name: "Dinner", ...fields };
    return this.owner.callEndpoint(menuApi.putMenu, { params: { id: randomUUID() }, body });
  }

  createCategory(menuId: string, fields?: CategoryFields): Promise<Category> {
    const body = { menuId, names: { en: "Mains" }, ...fields };
    return this.owner.callEndpoint(categoryApi.putCategory, { params: { id: randomUUID() }, body });
  }

  createProduct(categoryId: string, fields?: ProductFields): Promise<Product> {
    const body = { categoryId, names: { en: "Risotto" }, price: "10.00", ...fields };
    return this.owner.callEndpoint(productApi.putProduct, { params: { id: randomUUID() }, body });
  }

  updateProduct(id: string, body: ProductFields): Promise<Product> {
    return this.owner.callEndpoint(productApi.putProduct, { params: { id }, body });
  }

  attachPhoto(productId: string, url: string): Promise<Media> {
    const body = { productId, url };
    return this.owner.callEndpoint(mediaApi.attachPhoto, { params: { id: randomUUID() }, body });
  }

  updateDesign(id: string, body: DesignFields): Promise<Design> {
    return this.owner.callEndpoint(designApi.updateDesign, { params: { id }, body });
  }

  createCampaign(menuId: string, fields?: CampaignFields): Promise<Campaign> {
    const endsAt = new Date(Date.now() + HOUR_MS).toISOString();
    const body = { menuId, title: "Happy hour", endsAt, ...fields };
    return this.owner.callEndpoint(campaignApi.putCampaign, { params: { id: randomUUID() }, body });
  }

  createTable(menuId: string | null, label = "1"): Promise<Table> {
    return this.owner.callEndpoint(tableApi.putTable, {
      params: { id: randomUUID() },
      body: { menuId, label },
    });
  }

  /** Creates a menu with one category and one product. */
  async createMenuTree(
    productFields?: ProductFields,
    menuFields?: MenuFields,
  ): Promise<{ menu: Menu; category: Category; product: Product }> {
    const menu = await this.createMenu(menuFields);
    const category = await this.createCategory(menu.id);
    return { menu, category, product: await this.createProduct(category.id, productFields) };
  }

  getSnapshot(menuId: string): Promise<MenuSnapshot> {
    return this.owner.callEndpoint(menuApi.getMenu, { params: { id: menuId } });
  }

  async listReservations(list: ReservationListName = "new"): Promise<Reservation[]> {
    const page = await this.owner.callEndpoint(reservationApi.listReservations, {
      query: { list },
    });
    return page.reservations;
  }

  async getVenue(): Promise<UserVenue | undefined> {
    const { venues } = await this.owner.callEndpoint(sessionApi.getCurrentUser);
    return venues.find(({ id }) => id === this.id);
  }
}
