import { ALLERGENS, type Allergen } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CheckboxRow, Text } from "@/presentation/components";
import { ALLERGEN_LABELS, NO_ALLERGENS_LABEL } from "./allergen.text";

/** At the default text size. Below it, the longest label breaks inside the word. */
const MIN_TWO_COLUMN_WIDTH = 280;

export interface AllergenChecklistProps {
  /** `null` is undeclared. `[]` results only from ticking "None of the 14". */
  value: Allergen[] | null;
  onChange: (allergens: Allergen[] | null) => void;
}

export function AllergenChecklist({ value, onChange }: AllergenChecklistProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? "100%" : "50%";

  function setAllergen(changed: Allergen, isChecked: boolean): void {
    const allergens = ALLERGENS.filter((allergen) =>
      allergen === changed ? isChecked : value?.includes(allergen),
    );
    onChange(allergens.length > 0 ? allergens : null);
  }

  return (
    <View>
      <Text variant="caption" color="textMuted">
        Tick everything it contains, sauces and garnishes included.
      </Text>
      <View style={styles.grid}>
        {ALLERGENS.map((allergen) => (
          <View key={allergen} style={{ width: cellWidth }}>
            <CheckboxRow
              title={ALLERGEN_LABELS[allergen]}
              value={value?.includes(allergen) ?? false}
              onChange={(isChecked) => setAllergen(allergen, isChecked)}
            />
          </View>
        ))}
      </View>
      <CheckboxRow
        title={NO_ALLERGENS_LABEL}
        value={value?.length === 0}
        onChange={(isChecked) => onChange(isChecked ? [] : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
