import { useState, type ReactElement } from "react";
import type { FeatureScreenProps, MenuStackParams } from "@/presentation/navigation/routes";
import { ProductForm } from "./ProductForm";

type ProductFormScreenProps = FeatureScreenProps<MenuStackParams, "ProductForm">;

export function ProductFormScreen({ route }: ProductFormScreenProps): ReactElement {
  const [{ formKey, params }, setTarget] = useState({ formKey: 0, params: route.params });

  function openEmptyForm(categoryId: string): void {
    setTarget({ formKey: formKey + 1, params: { menuId: params.menuId, categoryId } });
  }

  return <ProductForm key={formKey} params={params} onAddAnother={openEmptyForm} />;
}
