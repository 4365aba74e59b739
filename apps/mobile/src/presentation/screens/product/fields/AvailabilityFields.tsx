import { getNextServiceDayStart } from "@cloche/domain";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { SectionHeader, SwitchField, SwitchRow } from "@/presentation/components";
import { ScheduleRow } from "@/presentation/screens/schedules/ScheduleRow";
import type { ProductFormValues } from "../product-form.values";

export function AvailabilityFields(): ReactElement {
  const { timeZone } = useCurrentVenue();
  const { control, setValue } = useFormContext<ProductFormValues>();
  const [soldOut, soldOutUntil, schedule] = useWatch({
    control,
    name: ["soldOut", "soldOutUntil", "schedule"],
  });

  function setSoldOutExpiry(hasExpiry: boolean): void {
    setValue(
      "soldOutUntil",
      hasExpiry ? getNextServiceDayStart(new Date(), timeZone).toISOString() : null,
    );
  }

  return (
    <View>
      <SectionHeader title="Availability" />
      <SwitchField
        control={control}
        name="soldOut"
        title="Sold out"
        subtitle="Stays on the menu, greyed out"
      />
      {soldOut && (
        <SwitchRow
          title="Until tomorrow"
          subtitle="Available again at 04:00"
          value={soldOutUntil !== null}
          onChange={setSoldOutExpiry}
        />
      )}
      <SwitchField
        control={control}
        name="hidden"
        title="Hidden"
        subtitle="Guests don't see it at all"
      />
      <ScheduleRow value={schedule} onChange={(value) => setValue("schedule", value)} />
    </View>
  );
}
