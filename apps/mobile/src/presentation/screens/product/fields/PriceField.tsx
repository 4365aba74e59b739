import { formatPrice, getCurrencyDecimalCount } from "@cloche/domain";
import type { ReactElement } from "react";
import { Controller, useFormContext } from "react-hook-form";
import { View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { Chip, ChipGroup, LabeledInput } from "@/presentation/components";
import { parseTypedPrice } from "../product-form.patch";
import type { ProductFormValues } from "../product-form.values";
import { fieldStyles } from "./field.styles";

const AMBIGUITY_QUESTION = "Which price do you mean?";

interface PriceFieldProps {
  name: "price" | `variants.${number}.price`;
  label: string;
}

/** A price input. Text with two readings, such as "1.250", offers both and cannot be saved. */
export function PriceField({ name, label }: PriceFieldProps): ReactElement {
  const { currency, defaultLang } = useCurrentVenue();
  const { control } = useFormContext<ProductFormValues>();
  const wholeAmountMessage =
    getCurrencyDecimalCount(currency) === 0 ? "Enter a whole amount, like 950" : undefined;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => {
        const result = parseTypedPrice(field.value, currency);
        const question = result.status === "ambiguous" ? AMBIGUITY_QUESTION : undefined;
        return (
          <View style={fieldStyles.column}>
            <LabeledInput
              ref={field.ref}
              label={label}
              // A variant's row has no room for the currency on a small phone.
              suffix={name === "price" ? currency : undefined}
              inputMode="decimal"
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              hint={question}
              error={error && (question ?? wholeAmountMessage ?? error.message)}
            />
            {result.status === "ambiguous" && (
              <ChipGroup>
                {result.candidates.map((price) => (
                  <Chip
                    key={price}
                    label={formatPrice(price, currency, defaultLang)}
                    onPress={() => field.onChange(price)}
                  />
                ))}
              </ChipGroup>
            )}
          </View>
        );
      }}
    />
  );
}
