import { randomUUID } from "node:crypto";
import {
  type Category,
  categoryApi,
  type EndpointInput,
  type Menu,
  menuApi,
  type MenuSnapshot,
  type Product,
  productApi,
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
    return this.owner.call(menuApi.putMenu, { params: { id: randomUUID() }, body });
  }

  createCategory(menuId: string, fields?: CategoryFields): Promise<Category> {
    const body = { menuId, names: { en: "Mains" }, ...fields };
    return this.owner.call(categoryApi.putCategory, { params: { id: randomUUID() }, body });
  }

  createProduct(categoryId: string, fields?: ProductFields): Promise<Product> {
    const body = { categoryId, names: { en: "Risotto" }, price: "10.00", ...fields };
    return this.owner.call(productApi.putProduct, { params: { id: randomUUID() }, body });
  }

  createTable(menuId: string | null, label = "1"): Promise<Table> {
    return this.owner.call(tableApi.putTable, {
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
    return this.owner.call(menuApi.getMenu, { params: { id: menuId } });
  }

  async getVenue(): Promise<UserVenue | undefined> {
    const { venues } = await this.owner.call(sessionApi.getCurrentUser);
    return venues.find(({ id }) => id === this.id);
  }
}
