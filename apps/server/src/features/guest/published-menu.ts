import type { Menu, MenuSnapshot, Product } from "@cloche/domain";
import { iterateSlices } from "../../infrastructure/iterate-slices";

function encodeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value));
}

function decodeJson<Value>(bytes: Buffer): Value {
  return JSON.parse(bytes.toString()) as Value;
}

/**
 * A menu whose snapshot is kept as JSON outside the JavaScript heap. Only rendering reads it, and
 * as objects, the menus of a thousand venues add a second of CPU time to each garbage collection.
 */
export class PublishedMenu {
  readonly menu: Menu;
  readonly byteCount: number;
  /** The snapshot without its products. */
  readonly #snapshotJson: Buffer;
  readonly #productJsonSlices: Buffer[];
  #pendingSnapshot: Promise<MenuSnapshot> | undefined;

  private constructor(snapshot: MenuSnapshot, productJsonSlices: Buffer[]) {
    this.menu = snapshot.menu;
    this.#snapshotJson = encodeJson({ ...snapshot, products: [] });
    this.#productJsonSlices = productJsonSlices;
    this.byteCount = productJsonSlices.reduce(
      (sum, { length }) => sum + length,
      this.#snapshotJson.length,
    );
  }

  static async fromSnapshot(snapshot: MenuSnapshot): Promise<PublishedMenu> {
    const productJsonSlices: Buffer[] = [];
    for await (const products of iterateSlices(snapshot.products)) {
      productJsonSlices.push(encodeJson(products));
    }
    return new PublishedMenu(snapshot, productJsonSlices);
  }

  /** Concurrent calls share one result. */
  readSnapshot(): Promise<MenuSnapshot> {
    return (this.#pendingSnapshot ??= this.#decodeSnapshot().finally(() => {
      this.#pendingSnapshot = undefined;
    }));
  }

  async #decodeSnapshot(): Promise<MenuSnapshot> {
    const snapshot = decodeJson<MenuSnapshot>(this.#snapshotJson);
    for await (const jsonSlices of iterateSlices(this.#productJsonSlices, 1)) {
      snapshot.products.push(...jsonSlices.flatMap(decodeJson<Product[]>));
    }
    return snapshot;
  }
}
