import { createEmptyProduct } from "@cloche/domain";
import { expect, test } from "vitest";
import { getPreviewPage, PREVIEW_PAGE_SIZE } from "./preview-pages";

const CLOCK = { now: new Date("2027-01-08T18:00:00Z"), timeZone: "Europe/Berlin" };

function createSnapshot(productCount) {
  return {
    menu: { published: false, schedule: null },
    categories: [{ id: "mains", schedule: null }],
    products: Array.from({ length: productCount }, (_, position) =>
      createEmptyProduct({
        id: `product-${position}`,
        categoryId: "mains",
        currency: "EUR",
        position,
      }),
    ),
    media: [],
  };
}

function listProductIds({ products }) {
  return products.map(({ id }) => id);
}

test("the pages of 2,000 products list each product once", () => {
  const snapshot = createSnapshot(2000);
  const pages = Array.from({ length: Math.ceil(2000 / PREVIEW_PAGE_SIZE) }, (_, pageIndex) =>
    listProductIds(getPreviewPage(snapshot, { ...CLOCK, pageIndex }).snapshot),
  );
  expect(pages.flat()).toEqual(listProductIds(snapshot));
});

test("the default page is the one that lists productId", () => {
  const page = getPreviewPage(createSnapshot(2000), { ...CLOCK, productId: "product-1500" });
  expect(listProductIds(page.snapshot)).toContain("product-1500");
});

test("a pageIndex past the end selects the last page", () => {
  const page = getPreviewPage(createSnapshot(PREVIEW_PAGE_SIZE + 1), { ...CLOCK, pageIndex: 5 });
  expect(page.pageIndex).toBe(1);
});
