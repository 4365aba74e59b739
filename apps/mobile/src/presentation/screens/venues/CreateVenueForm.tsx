import {
  currencySchema,
  matchLanguage,
  timeZoneSchema,
  venueCreationSchema,
  type VenueCreation,
} from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { getCalendars, getLocales } from "expo-localization";
import { useState, type ReactElement, type ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useServices } from "@/application/services/useServices";
import { useAppDispatch } from "@/application/store/hooks";
import { createVenue } from "@/application/team";
import { ConnectionNotice, FormContainer } from "@/presentation/components";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import { VenueFields } from "./VenueFields";

function getDefaultValues(id: string): VenueCreation {
  const [{ languageTag, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    id,
    name: "",
    type: "restaurant",
    defaultLang: matchLanguage(languageTag) ?? "en",
    currency: currencySchema.catch("USD").parse(currencyCode),
    timeZone: timeZoneSchema.catch("UTC").parse(timeZone),
  };
}

/** `children` are displayed above the fields. The root navigator opens the created venue. */
export function CreateVenueForm({ children }: { children?: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const [defaultValues] = useState(() => getDefaultValues(createId()));
  const form = useForm({ resolver: zodResolver(venueCreationSchema), defaultValues });
  useUnsavedChangesGuard(form.formState.isDirty);
  return (
    <FormProvider {...form}>
      <FormContainer
        submitLabel="Create venue"
        onSubmit={form.handleSubmit((values) => dispatch(createVenue(values)))}
      >
        {children}
        <ConnectionNotice subject="Creating a venue" />
        <VenueFields />
      </FormContainer>
    </FormProvider>
  );
}
