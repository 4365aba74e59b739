import { Box3, Vector3, type Object3D } from "three";
import type { SampleDishName } from "../sample-dishes";
import { createCheeseburger } from "./cheeseburger";
import { createMargherita } from "./margherita";
import { createPancakes } from "./pancakes";
import { renderPhotos } from "./render-photos";
import { createSlateTable, createWoodTable } from "./tables";

interface RenderedDish {
  dishWidthCm: number;
  photos: ReturnType<typeof renderPhotos>;
}

declare global {
  interface Window {
    renderSampleDish: (name: SampleDishName) => RenderedDish;
  }
}

const SCENE_FACTORIES: Record<SampleDishName, () => [dish: Object3D, table: Object3D]> = {
  margherita: () => [createMargherita(), createWoodTable(0x7a5234, 0x3f2615)],
  cheeseburger: () => [createCheeseburger(), createWoodTable(0xd8bd96, 0xa47c50)],
  pancakes: () => [createPancakes(), createSlateTable()],
};

window.renderSampleDish = (name) => {
  const [dish, table] = SCENE_FACTORIES[name]();
  const size = new Box3().setFromObject(dish).getSize(new Vector3());
  return { dishWidthCm: Math.round(size.x), photos: renderPhotos(dish, table) };
};
