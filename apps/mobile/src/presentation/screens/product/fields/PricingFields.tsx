import {
  applyDiscount,
  formatPrice,
  LIMITS,
  productPatchSchema,
  type VenueLocale,
} from "@cloche/domain";
import type { ReactElement } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import {
  Button,
  Chip,
  ChipGroup,
  FieldMessage,
  IconButton,
  TextField,
} from "@/presentation/components";
import { convertFormValues } from "../product-form.patch";
import type { Pricing, ProductFormValues } from "../product-form.values";
import { fieldStyles } from "./field.styles";
import { PriceField } from "./PriceField";

const PRICING_OPTIONS: { value: Pricing; label: string }[] = [
  { value: "single", label: "One price" },
  { value: "variants", label: "Sizes" },
  { value: "market", label: "Market price" },
];
const VARIANT_PLACEHOLDERS = ["e.g. Glass", "e.g. Bottle"];

const pricesSchema = productPatchSchema
  .pick({ price: true, variants: true, discountPct: true })
  .required();

function describeGuestPrices(
  values: ProductFormValues,
  { currency, defaultLang }: VenueLocale,
): string | undefined {
  if (values.pricing === "market") return "Guests see “Market price” in place of an amount.";
  const { data } = pricesSchema.safeParse(convertFormValues(values, currency));
  if (!data?.discountPct) return undefined;
  const prices = [data, ...data.variants]
    .flatMap(({ price }) => price ?? [])
    .map((price) =>
      formatPrice(applyDiscount(price, data.discountPct, currency), currency, defaultLang),
    );
  return prices.length > 0 ? `Guests pay ${prices.join(" / ")}` : undefined;
}

function VariantRow({ index, onRemove }: { index: number; onRemove: () => void }): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const { control } = useFormContext<ProductFormValues>();
  return (
    <View style={fieldStyles.row}>
      <TextField
        control={control}
        name={`variants.${index}.names.${defaultLang}`}
        label={`Size ${index + 1}`}
        placeholder={VARIANT_PLACEHOLDERS[index]}
        style={fieldStyles.column}
      />
      <PriceField name={`variants.${index}.price`} label={`Price ${index + 1}`} />
      <IconButton
        icon="trash-outline"
        label={`Remove size ${index + 1}`}
        color="textMuted"
        onPress={onRemove}
        style={styles.remove}
      />
    </View>
  );
}

export function PricingFields(): ReactElement {
  const venue = useCurrentVenue();
  const { createId } = useServices();
  const { control, getValues, setValue } = useFormContext<ProductFormValues>();
  const variants = useFieldArray({ control, name: "variants" });
  const pricing = useWatch({ control, name: "pricing" });
  const hint = useWatch({
    control,
    compute: (values: ProductFormValues) => describeGuestPrices(values, venue),
  });

  function addVariant(price: string): void {
    variants.append({ id: createId(), names: { [venue.defaultLang]: "" }, price });
  }

  function removeVariant(index: number): void {
    if (variants.fields.length === 1) setValue("pricing", "single");
    variants.remove(index);
  }

  function changePricing(value: Pricing): void {
    setValue("pricing", value);
    if (value === "variants" && variants.fields.length === 0) addVariant(getValues("price"));
  }

  return (
    <View style={fieldStyles.group}>
      <ChipGroup>
        {PRICING_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === pricing}
            onPress={() => changePricing(value)}
          />
        ))}
      </ChipGroup>
      {pricing === "variants" && (
        <>
          {variants.fields.map(({ id }, index) => (
            <VariantRow key={id} index={index} onRemove={() => removeVariant(index)} />
          ))}
          <Button
            variant="plain"
            size="compact"
            icon="add"
            label="Add size"
            disabled={variants.fields.length >= LIMITS.variantsPerProduct}
            onPress={() => addVariant("")}
            style={styles.add}
          />
        </>
      )}
      {pricing !== "market" && (
        <View style={fieldStyles.row}>
          {pricing === "single" && <PriceField name="price" label="Price" />}
          <TextField
            control={control}
            name="discountPct"
            label="Discount"
            suffix="%"
            inputMode="numeric"
            style={fieldStyles.column}
          />
        </View>
      )}
      <FieldMessage hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: "flex-start", paddingHorizontal: 0 },
  remove: { marginTop: 26, marginHorizontal: -SPACING.md },
});
