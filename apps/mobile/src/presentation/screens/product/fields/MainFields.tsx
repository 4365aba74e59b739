import { getLocalizedText, type Allergen } from "@cloche/domain";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { View } from "react-native";
import { selectCategories } from "@/application/categories";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { CheckboxRow, SelectField, TextField } from "@/presentation/components";
import { AllergenRow } from "@/presentation/screens/allergens/AllergenRow";
import type { ProductFormValues } from "../product-form.values";
import { PricingFields } from "./PricingFields";

interface MainFieldsProps {
  menuId: string;
  /** Whether the saved product awaits review after an import. */
  isFlagged: boolean;
}

export function MainFields({ menuId, isFlagged }: MainFieldsProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const categories = useAppSelector((state) => selectCategories(state, menuId));
  const { control, getValues, setFocus, setValue } = useFormContext<ProductFormValues>();
  const { field: allergensField } = useController({ control, name: "allergens" });
  const { field: flaggedField } = useController({ control, name: "flagged" });

  function changeAllergens(allergens: Allergen[] | null): void {
    allergensField.onChange(allergens);
    if (allergens?.includes("gluten")) setValue("glutenFree", false);
  }

  return (
    <>
      <TextField
        control={control}
        name={`names.${defaultLang}`}
        label="Name"
        autoFocus={!getValues(`names.${defaultLang}`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("price")}
      />
      <PricingFields />
      {isFlagged && (
        <CheckboxRow
          title="The price is right as it is"
          subtitle="The import couldn't read it. Guests see this item once you enter a price or tick this."
          value={!flaggedField.value}
          onChange={(isChecked) => flaggedField.onChange(!isChecked)}
        />
      )}
      <TextField
        control={control}
        name={`descriptions.${defaultLang}`}
        label="Description"
        multiline
      />
      <View>
        <SelectField
          control={control}
          name="categoryId"
          title="Category"
          options={categories.map(({ id, names }) => ({
            value: id,
            label: getLocalizedText(names, defaultLang),
          }))}
        />
        <AllergenRow value={allergensField.value} onChange={changeAllergens} />
      </View>
    </>
  );
}
