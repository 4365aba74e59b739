import {
  filterTree,
  flattenTree,
  getDropPlacement,
  getDroppedCategoryOrder,
  getOffsetPlacement,
} from "./tree.rules";

const TREE = [
  { categoryId: "starters", productIds: ["soup", "salad"] },
  { categoryId: "mains", productIds: ["pizza", "steak"] },
  { categoryId: "desserts", productIds: [] },
];
const ROWS = flattenTree(TREE, new Set());

function getRow(id) {
  return ROWS.find((row) => row.id === id);
}

function dropCategory(id, to) {
  const from = ROWS.indexOf(getRow(id));
  return getDroppedCategoryOrder(ROWS.toSpliced(from, 1).toSpliced(to, 0, getRow(id)), from, to);
}

describe("flattenTree", () => {
  it("omits the products of a collapsed category", () => {
    const rows = flattenTree(TREE, new Set(["starters"]));

    expect(rows.map(({ id }) => id)).toEqual(["starters", "mains", "pizza", "steak", "desserts"]);
  });
});

describe("filterTree", () => {
  it("drops categories without a matching product", () => {
    expect(filterTree(TREE, ["steak"])).toEqual([{ categoryId: "mains", productIds: ["steak"] }]);
  });
});

describe("getDropPlacement", () => {
  it.each([
    ["within its category", "soup", "salad", "starters", ["salad", "soup"]],
    ["into another category", "soup", "pizza", "mains", ["pizza", "soup", "steak"]],
    ["directly under a category's row", "soup", "mains", "mains", ["soup", "pizza", "steak"]],
    ["into an empty category", "soup", "desserts", "desserts", ["soup"]],
    ["above the first category", "steak", undefined, "starters", ["steak", "soup", "salad"]],
  ])("positions a product dropped %s", (_title, id, previousId, categoryId, productIds) => {
    expect(getDropPlacement(TREE, id, getRow(previousId))).toEqual({ categoryId, productIds });
  });
});

describe("getOffsetPlacement", () => {
  it("moves a category's last product down into the next category", () => {
    expect(getOffsetPlacement(TREE, "salad", 1)).toEqual({
      categoryId: "mains",
      productIds: ["salad", "pizza", "steak"],
    });
  });

  it("moves a category's first product up to the end of the previous category", () => {
    expect(getOffsetPlacement(TREE, "pizza", -1)).toEqual({
      categoryId: "starters",
      productIds: ["soup", "salad", "pizza"],
    });
  });

  it("returns null for the menu's first product moving up", () => {
    expect(getOffsetPlacement(TREE, "soup", -1)).toBeNull();
  });
});

describe("getDroppedCategoryOrder", () => {
  it("passes the category among whose products it is dropped, going down", () => {
    expect(dropCategory("starters", 4)).toEqual(["mains", "starters", "desserts"]);
  });

  it("passes the category among whose products it is dropped, going up", () => {
    expect(dropCategory("mains", 2)).toEqual(["mains", "starters", "desserts"]);
  });

  it("stays between two categories when dropped on their boundary", () => {
    expect(dropCategory("desserts", 3)).toEqual(["starters", "desserts", "mains"]);
  });

  it("keeps the order when dropped among its own products", () => {
    expect(dropCategory("starters", 1)).toEqual(["starters", "mains", "desserts"]);
  });
});
