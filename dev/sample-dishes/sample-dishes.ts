import path from "node:path";

export const SAMPLE_DISH_NAMES = ["margherita", "cheeseburger", "pancakes"] as const;

export type SampleDishName = (typeof SAMPLE_DISH_NAMES)[number];

/** Returns the directory with the dish's `front.jpg`, `oblique.jpg`, `top.jpg` and `capture.json`. */
export function getSampleDishDirectory(name: SampleDishName): string {
  return path.join(import.meta.dirname, name);
}
