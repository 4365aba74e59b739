import { DEFAULT_DISH_WIDTH_CM } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import {
  formatWidth,
  LENGTH_UNITS,
  type DishWidth,
  type LengthUnit,
} from "@/domain/capture/dish-width.rules";
import { Chip, ChipGroup, Text, TextField } from "@/presentation/components";

interface DishWidthFieldsProps {
  form: UseFormReturn<{ width: string; unit: LengthUnit }, unknown, DishWidth>;
}

const PRESETS = [
  { label: "Saucer", widthCm: 15 },
  { label: "Side plate", widthCm: 20 },
  { label: "Dinner plate", widthCm: DEFAULT_DISH_WIDTH_CM },
  { label: "Pizza", widthCm: 32 },
];

export function DishWidthFields({
  form: { control, setValue },
}: DishWidthFieldsProps): ReactElement {
  const [width, unit] = useWatch({ control, name: ["width", "unit"] });
  const [presetCm, setPresetCm] = useState<number>();
  const isPresetSelected = presetCm !== undefined && formatWidth(presetCm, unit) === width;

  function selectPreset(widthCm: number): void {
    setPresetCm(widthCm);
    setValue("width", formatWidth(widthCm, unit), { shouldValidate: true });
  }

  /** A preset is converted. A typed number stays, because the user is naming its unit. */
  function selectUnit(nextUnit: LengthUnit): void {
    setValue("unit", nextUnit);
    if (isPresetSelected) setValue("width", formatWidth(presetCm, nextUnit));
  }

  return (
    <View style={styles.fields}>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" style={styles.question}>
          How wide is the dish?
        </Text>
        {LENGTH_UNITS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={option}
            isSelected={option === unit}
            onPress={() => selectUnit(option)}
          />
        ))}
      </View>
      <ChipGroup>
        {PRESETS.map(({ label, widthCm }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={isPresetSelected && widthCm === presetCm}
            onPress={() => selectPreset(widthCm)}
          />
        ))}
      </ChipGroup>
      <TextField
        control={control}
        name="width"
        label="Width with the plate"
        suffix={unit}
        inputMode="decimal"
        hint="Measure a board from corner to corner. Without a width, guests can't see the true size."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  question: { flex: 1 },
});
