import {
  applyProductPatch,
  createEmptyProduct,
  productPatchSchema,
  type Product,
  type ProductPatch,
} from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useCallback, useState, useSyncExternalStore } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { selectCategoryIds } from "@/application/categories";
import { saveProduct, selectProductById, selectProductIds } from "@/application/products";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector, useAppStore } from "@/application/store/hooks";
import type { MenuStackParams } from "@/presentation/navigation/routes";
import { convertFormValues, createProductPatch } from "./product-form.patch";
import { rebaseProductPatch } from "./product-form.rebase";
import { createProductFormSchema } from "./product-form.schema";
import { createFormValues, type ProductFormValues } from "./product-form.values";
import { useSameNameOffer } from "./useSameNameOffer";

interface ProductFormState {
  form: UseFormReturn<ProductFormValues>;
  /** `undefined` before the first save, and after a deletion on another device. */
  product: Product | undefined;
  hasChanges: boolean;
  /** Resolves with the product's ID once the changes are in the outbox. */
  saveValues: (values: ProductFormValues) => Promise<string>;
  /** Returns the product as it would be after saving `values`. */
  createDraftProduct: (values: ProductFormValues) => Product;
}

function isEmptyPatch(patch: ProductPatch): boolean {
  return Object.keys(patch).length === 0;
}

export function useProductForm(params: MenuStackParams["ProductForm"]): ProductFormState {
  const store = useAppStore();
  const venue = useCurrentVenue();
  const { createId } = useServices();
  const offerChange = useSameNameOffer();
  const categoryIds = useAppSelector((state) => selectCategoryIds(state, params.menuId));
  const [productId, setProductId] = useState(params.productId);
  const product = useAppSelector((state) =>
    productId ? selectProductById(state, productId) : undefined,
  );

  const [emptyProduct] = useState(() =>
    createEmptyProduct({
      id: createId(),
      categoryId: params.categoryId ?? categoryIds[0] ?? "",
      currency: venue.currency,
      position: 0,
    }),
  );
  // Changes are measured against what the form showed, not against the latest snapshot, so that
  // saving never reverts a field that someone else changed meanwhile.
  const [savedValues, setSavedValues] = useState(() =>
    createFormValues(product ?? emptyProduct, venue, new Date()),
  );
  const form = useForm({
    defaultValues: savedValues,
    resolver: zodResolver(createProductFormSchema(venue, categoryIds)),
  });
  const subscribeToValues = useCallback(
    (callback: () => void) => form.subscribe({ formState: { values: true }, callback }),
    [form],
  );
  // Unlike `useWatch`, this does not re-render the whole form for each keystroke.
  const hasChanges = useSyncExternalStore(
    subscribeToValues,
    () => !isEmptyPatch(createProductPatch(savedValues, form.getValues(), venue.currency)),
  );

  function createPatch(values: ProductFormValues): ProductPatch {
    if (product) {
      const patch = createProductPatch(savedValues, values, venue.currency);
      return rebaseProductPatch(patch, convertFormValues(savedValues, venue.currency), product);
    }
    const emptyValues = createFormValues(emptyProduct, venue, new Date());
    const { categoryId, price } = convertFormValues(values, venue.currency);
    return { ...createProductPatch(emptyValues, values, venue.currency), categoryId, price };
  }

  async function saveValues(values: ProductFormValues): Promise<string> {
    const id = product?.id ?? createId();
    const patch = createPatch(values);
    if (!isEmptyPatch(patch)) await store.dispatch(saveProduct(id, patch));
    setProductId(id);
    setSavedValues(values);

    if (product && ("soldOut" in patch || "soldOutUntil" in patch)) {
      await offerChange(product, { soldOut: values.soldOut, soldOutUntil: patch.soldOutUntil });
    }
    if (product && patch.allergens) await offerChange(product, { allergens: patch.allergens });
    return id;
  }

  function createDraftProduct(values: ProductFormValues): Product {
    const position = selectProductIds(store.getState(), values.categoryId).length;
    const patch = productPatchSchema.parse(createPatch(values));
    return applyProductPatch(product ?? { ...emptyProduct, position }, patch, venue);
  }

  return { form, product, hasChanges, saveValues, createDraftProduct };
}
