import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { CollapsibleSection, SwitchField, TextField } from "@/presentation/components";
import type { ProductFormValues } from "../product-form.values";
import { fieldStyles } from "./field.styles";

export function DetailFields(): ReactElement {
  const { control } = useFormContext<ProductFormValues>();
  const { errors } = useFormState({ control });
  const hasGluten = useWatch({ control, name: "allergens" })?.includes("gluten") ?? false;
  return (
    <CollapsibleSection
      title="More details"
      subtitle="Portion, calories, prep time, badges and alcohol"
      isForcedOpen={Boolean(errors.portion ?? errors.calories ?? errors.prepMin)}
    >
      <TextField
        control={control}
        name="portion"
        label="Portion"
        placeholder="e.g. 250 g, or serves 2"
      />
      <View style={fieldStyles.row}>
        <TextField
          control={control}
          name="calories"
          label="Calories"
          suffix="kcal"
          inputMode="numeric"
          style={fieldStyles.column}
        />
        <TextField
          control={control}
          name="prepMin"
          label="Prep time"
          suffix="min"
          inputMode="numeric"
          style={fieldStyles.column}
        />
      </View>
      <View>
        <SwitchField control={control} name="vegan" title="Vegan" />
        <SwitchField
          control={control}
          name="glutenFree"
          title="Gluten-free"
          subtitle={hasGluten ? "Gluten is one of this item's allergens" : undefined}
          disabled={hasGluten}
        />
        <SwitchField control={control} name="chefPick" title="Chef's pick" />
        <SwitchField control={control} name="isNew" title="New" />
        <SwitchField
          control={control}
          name="containsAlcohol"
          title="Contains alcohol"
          subtitle="Covered by the menu's age check"
        />
      </View>
    </CollapsibleSection>
  );
}
