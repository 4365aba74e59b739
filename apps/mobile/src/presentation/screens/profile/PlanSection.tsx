import { GENERATIONS_PER_PERIOD, getGenerationPeriod, type Subscription } from "@cloche/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { ListRow, SectionHeader, Text } from "@/presentation/components";
import { getSkuTitle } from "@/presentation/screens/paywall/billing.text";
import { describeRenewal, formatDate } from "./profile.text";

/** The plan and balance, which every role sees, also offline. */
export function PlanSection({
  subscription,
}: {
  subscription?: Subscription | null;
}): ReactElement {
  const venue = useCurrentVenue();
  const isPremium = venue.plan === "premium";
  const { remainingCount, endsAt } = getGenerationPeriod(venue, new Date());
  const premiumTitle = subscription ? getSkuTitle(subscription.sku) : "Premium";
  return (
    <View>
      <SectionHeader title="Plan" />
      <ListRow
        icon="sparkles-outline"
        title={isPremium ? premiumTitle : "Free plan"}
        subtitle={describeRenewal(venue, subscription)}
      />
      <ListRow
        icon="cube-outline"
        title="3D models left"
        subtitle={isPremium ? `Resets on ${formatDate(endsAt)}` : undefined}
        trailing={
          <Text variant="heading">
            {isPremium ? `${remainingCount} of ${GENERATIONS_PER_PERIOD}` : "0"}
          </Text>
        }
      />
      <ListRow
        icon="ticket-outline"
        title="Credits"
        subtitle={isPremium ? "Used after the plan's models" : "Kept for when you have Premium"}
        trailing={<Text variant="heading">{venue.credits}</Text>}
      />
    </View>
  );
}
