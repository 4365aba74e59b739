import type { InterceptedRequest } from "./fake-network";

/** Writes "1234" cents as "12.34". */
export function formatCents(cents: number) {
  return (cents / 100).toFixed(2);
}

/** Listed records first, in the listed order; the others keep their order at the end. */
function sortByIds(records, ids) {
  const getRank = ({ id }) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return records.toSorted((first, second) => getRank(first) - getRank(second));
}

/**
 * An independent model of one menu on the server, written without the domain's rules. It applies
 * each mutation once, at its first arrival.
 */
export class ReferenceMenu {
  readonly seenKeys = new Set<string>();
  readonly refusedKeys: string[] = [];
  private readonly deletedIds = new Set<string>();

  /** `categories` is `[{ id, names, products: [{ id, names, price, soldOut, allergens }] }]`. */
  constructor(public categories) {}

  receiveRequest({ method, path, headers, body }: InterceptedRequest) {
    const key = String(headers["Idempotency-Key"]);
    if (this.seenKeys.has(key)) return;
    this.seenKeys.add(key);
    const id = /[0-9a-f-]{36}/.exec(path)?.[0];
    const route = `${method} ${id ? path.replace(id, ":id") : path}`;
    if (!this.applyRequest(route, id, JSON.parse(body ?? "{}"))) this.refusedKeys.push(key);
  }

  /** Returns whether the request is accepted. */
  private applyRequest(route, id, body) {
    switch (route) {
      case "PUT /categories/:id":
        return this.putCategory(id, body);
      case "DELETE /categories/:id":
        return this.deleteCategory(id);
      case "PUT /menus/:id/category-order":
        this.categories = sortByIds(this.categories, body.ids);
        return true;
      case "PUT /categories/:id/product-order":
        return this.reorderProducts(id, body.ids);
      case "PUT /products/:id":
      case "PUT /products/:id/availability":
        return this.putProduct(id, body);
      case "DELETE /products/:id":
        return this.deleteProduct(id);
      case "POST /products/bulk":
        return this.adjustPrices(body.productIds, body.action.percent);
      default:
        throw new Error(`ReferenceMenu does not model ${route}`);
    }
  }

  private findCategory(categoryId) {
    return this.categories.find(({ id }) => id === categoryId);
  }

  private findProduct(productId) {
    return this.categories.flatMap(({ products }) => products).find(({ id }) => id === productId);
  }

  private detachProduct(productId) {
    for (const category of this.categories) {
      category.products = category.products.filter(({ id }) => id !== productId);
    }
  }

  private putCategory(id, { names }) {
    if (this.deletedIds.has(id)) return false;
    if (!this.findCategory(id)) this.categories.push({ id, names: {}, products: [] });
    Object.assign(this.findCategory(id).names, names);
    return true;
  }

  private deleteCategory(categoryId) {
    for (const { id } of this.findCategory(categoryId)?.products ?? []) this.deletedIds.add(id);
    this.categories = this.categories.filter(({ id }) => id !== categoryId);
    this.deletedIds.add(categoryId);
    return true;
  }

  private reorderProducts(categoryId, ids) {
    const category = this.findCategory(categoryId);
    if (category) category.products = sortByIds(category.products, ids);
    return category !== undefined;
  }

  private putProduct(id, { categoryId, names, ...fields }) {
    const category = this.findCategory(categoryId);
    if (this.deletedIds.has(id) || (categoryId && !category)) return false;
    if (!this.findProduct(id) && !(category && names)) return false;
    const product = this.findProduct(id) ?? { id, soldOut: false, allergens: null };
    Object.assign(product, fields, { names: { ...product.names, ...names } });
    if (category && !category.products.includes(product)) {
      this.detachProduct(id);
      category.products.push(product);
    }
    return true;
  }

  private deleteProduct(id) {
    if (this.findProduct(id)) this.deletedIds.add(id);
    this.detachProduct(id);
    return this.deletedIds.has(id);
  }

  private adjustPrices(productIds, percent) {
    for (const product of productIds.flatMap((id) => this.findProduct(id) ?? [])) {
      const cents = Math.round(Number(product.price) * 100);
      product.price = formatCents(Math.round((cents * (100 + percent)) / 100));
    }
    return true;
  }
}
