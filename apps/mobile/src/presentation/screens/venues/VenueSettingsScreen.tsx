import { LANGUAGE_NAMES, venueSettingsSchema, type VenueSettings } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, FormProvider, useForm, useWatch } from "react-hook-form";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch } from "@/application/store/hooks";
import { saveVenue } from "@/application/venue";
import { FormContainer, Notice, SwitchField, TextField } from "@/presentation/components";
import { pickChangedFields } from "@/presentation/forms/changed-fields";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import { OpeningHoursField } from "./OpeningHoursField";
import { VenueFields } from "./VenueFields";

export function VenueSettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const venue = useCurrentVenue();
  const [initialValues] = useState(() => venueSettingsSchema.parse(venue));
  const form = useForm({
    resolver: zodResolver(venueSettingsSchema),
    defaultValues: initialValues,
  });
  const { control } = form;
  const [currency, defaultLang] = useWatch({ control, name: ["currency", "defaultLang"] });
  const { closeScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveValues(values: VenueSettings): Promise<void> {
    const patch = pickChangedFields(initialValues, values);
    if (patch) await dispatch(saveVenue(patch));
    closeScreen();
  }

  return (
    <FormProvider {...form}>
      <FormContainer onSubmit={form.handleSubmit(saveValues)}>
        <VenueFields />
        {currency !== initialValues.currency && (
          <Notice
            tone="warning"
            message={`Prices aren't converted: 10 ${initialValues.currency} becomes 10 ${currency} on every menu.`}
          />
        )}
        {defaultLang !== initialValues.defaultLang && (
          <Notice
            message={`Your menus aren't translated by this. Text with no ${LANGUAGE_NAMES[defaultLang].english} version stays as you wrote it.`}
          />
        )}
        <TextField control={control} name="address" label="Address" autoComplete="street-address" />
        <TextField
          control={control}
          name="phone"
          label="Phone"
          hint="Guests see your address, phone and hours on the menu"
          inputMode="tel"
        />
        <Controller
          control={control}
          name="openingHours"
          render={({ field }) => (
            <OpeningHoursField value={field.value} onChange={field.onChange} />
          )}
        />
        <SwitchField
          control={control}
          name="acceptsReservations"
          title="Take reservations"
          subtitle="Guests can request a table from your menu"
        />
      </FormContainer>
    </FormProvider>
  );
}
