import type { ProductPatch, Translations, Variant } from "@cloche/domain";
import type { SampleDishName } from "../../sample-dishes/sample-dishes";

export interface DemoProduct extends Omit<ProductPatch, "variants"> {
  variants?: Omit<Variant, "id">[];
  /** The capture that gives the product its photos and its 3D model. */
  sampleDish?: SampleDishName;
}

/** The demo's text is machine-written, in English and in every translation. */
export interface DemoCategory {
  names: Translations;
  products: DemoProduct[];
}
