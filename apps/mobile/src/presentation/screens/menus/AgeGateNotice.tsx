import type { ReactElement } from "react";
import { useAppSelector } from "@/application/store/hooks";
import { Notice } from "@/presentation/components";
import { selectMenuReview } from "./menu-review.selectors";

/** Warns that an age check has nothing to cover. */
export function AgeGateNotice({ menuId }: { menuId: string }): ReactElement | null {
  const hasAlcohol = useAppSelector((state) => selectMenuReview(state, menuId).alcoholCount > 0);
  if (hasAlcohol) return null;
  return (
    <Notice
      tone="warning"
      message="No item is marked as alcohol, so the age check hides nothing. Select the drinks in the menu and mark them as alcohol."
    />
  );
}
