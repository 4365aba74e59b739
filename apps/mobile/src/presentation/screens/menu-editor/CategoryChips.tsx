import { getLocalizedText } from "@cloche/domain";
import type { ReactElement } from "react";
import { selectCategories } from "@/application/categories";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { Chip, ChipGroup } from "@/presentation/components";
import { useMenuNavigation } from "@/presentation/screens/menus/useMenuNavigation";
import { FLAGGED_SCOPE, type MenuFilter } from "./useMenuFilter";

interface CategoryChipsProps {
  menuId: string;
  filter: MenuFilter;
}

export function CategoryChips({ menuId, filter }: CategoryChipsProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const { openNewCategory } = useMenuNavigation();
  const categories = useAppSelector((state) => selectCategories(state, menuId));
  const chips = [
    { scope: null, label: "All" },
    ...(filter.flaggedCount > 0 ? [{ scope: FLAGGED_SCOPE, label: "To review" }] : []),
    ...categories.map(({ id, names }) => ({
      scope: id,
      label: getLocalizedText(names, defaultLang),
    })),
  ];
  return (
    <ChipGroup layout="scroll">
      <Chip
        icon="add"
        label="Category"
        aria-label="Add category"
        onPress={() => openNewCategory(menuId)}
      />
      {chips.map(({ scope, label }) => (
        <Chip
          key={String(scope)}
          role="radio"
          label={label}
          isSelected={scope === filter.scope}
          onPress={() => filter.setScope(scope)}
        />
      ))}
    </ChipGroup>
  );
}
