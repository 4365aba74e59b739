import { getLocalTime, type Product } from "@cloche/domain";
import type { ReactElement } from "react";
import { selectCategoryById } from "@/application/categories";
import { selectMenuById } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { Notice } from "@/presentation/components";
import { describeExclusion } from "@/presentation/screens/schedules/exclusion.text";
import { useCurrentMinute } from "@/presentation/screens/schedules/useCurrentMinute";

/** Says why guests do not see the saved `product` now. Renders nothing when they do. */
export function ExclusionNotice({ product }: { product: Product }): ReactElement | null {
  const { timeZone } = useCurrentVenue();
  const localTime = getLocalTime(useCurrentMinute(), timeZone);
  const category = useAppSelector((state) => selectCategoryById(state, product.categoryId));
  const menu = useAppSelector((state) => category && selectMenuById(state, category.menuId));
  const reason = category && menu && describeExclusion({ menu, category, product }, localTime);
  if (!reason) return null;
  return <Notice icon="eye-off-outline" message={`Not on the guest menu right now. ${reason}.`} />;
}
