import { VENUE_TYPES, type VenueCreation } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { View } from "react-native";
import { Chip, ChipGroup, SelectField, Text, TextField } from "@/presentation/components";
import {
  listCurrencyOptions,
  listLanguageOptions,
  listTimeZoneOptions,
  VENUE_TYPE_NAMES,
} from "./venue.options";

/** The fields that Create venue and Venue settings share. Needs a `FormProvider`. */
export function VenueFields(): ReactElement {
  const { control, getValues } = useFormContext<Omit<VenueCreation, "id">>();
  const { field: typeField } = useController({ control, name: "type" });
  const [options] = useState(() => ({
    languages: listLanguageOptions(),
    currencies: listCurrencyOptions(getValues("currency")),
    timeZones: listTimeZoneOptions(getValues("timeZone")),
  }));
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Venue name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <View>
        <Text variant="label" color="textMuted">
          Type
        </Text>
        <ChipGroup>
          {VENUE_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={VENUE_TYPE_NAMES[type]}
              isSelected={typeField.value === type}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </ChipGroup>
        <SelectField
          control={control}
          name="defaultLang"
          title="Language"
          subtitle="You write your menu in it"
          options={options.languages}
        />
        <SelectField
          control={control}
          name="currency"
          title="Currency"
          options={options.currencies}
        />
        <SelectField
          control={control}
          name="timeZone"
          title="Time zone"
          subtitle="For schedules and reservations"
          options={options.timeZones}
        />
      </View>
    </>
  );
}
