import { getLocalizedText, type Product } from "@cloche/domain";
import type { ReactElement } from "react";
import { selectCategories } from "@/application/categories";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { SelectSheet, type SheetProps } from "@/presentation/components";

interface MoveProductsSheetProps extends SheetProps {
  menuId: string;
  products: Product[];
  onSelect: (categoryId: string) => unknown;
}

export function MoveProductsSheet({
  menuId,
  products,
  ...sheetProps
}: MoveProductsSheetProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const categories = useAppSelector((state) => selectCategories(state, menuId));
  const options = categories.map(({ id, names }) => {
    const isCurrent = products.every(({ categoryId }) => categoryId === id);
    return {
      value: id,
      label: getLocalizedText(names, defaultLang),
      subtitle: isCurrent ? "Already here" : undefined,
      disabled: isCurrent,
    };
  });
  return <SelectSheet title="Move to" options={options} {...sheetProps} />;
}
