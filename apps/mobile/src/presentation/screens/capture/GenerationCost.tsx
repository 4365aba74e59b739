import { getGenerationPeriod, selectGenerationSource } from "@cloche/domain";
import moment from "moment";
import type { ReactElement } from "react";
import { useCurrentVenue } from "@/application/session";
import { EmptyState, Notice } from "@/presentation/components";
import { usePaywall } from "@/presentation/hooks";
import { formatCount } from "@/presentation/text/count.text";

/** Says what the next model costs, or offers a purchase when nothing can pay for it. */
export function GenerationCost(): ReactElement {
  const venue = useCurrentVenue();
  const { openPaywall } = usePaywall();
  const now = new Date();
  const source = selectGenerationSource(venue, now);
  const { remainingCount, endsAt } = getGenerationPeriod(venue, now);
  const resetDate = moment(endsAt).format("D MMMM");
  const onPress = (): void => openPaywall("generation");

  if (source) {
    const cost =
      source === "allowance"
        ? `Uses 1 of your plan's 3D models (${remainingCount} left until ${resetDate}).`
        : `Uses 1 credit (you have ${formatCount(venue.credits, "credit")}).`;
    return (
      <Notice
        tone="accent"
        icon="cube-outline"
        message={`${cost} You get it back if the model fails.`}
      />
    );
  }
  return venue.plan === "premium" ? (
    <EmptyState
      icon="cube-outline"
      title="No 3D models left"
      message={`Your plan's models renew on ${resetDate}. With credits, you can carry on now.`}
      action={{ label: "Buy credits", onPress }}
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      title="3D dishes are part of Premium"
      message="Turn three photos into a dish that guests place on their table."
      action={{ label: "See Premium", onPress }}
    />
  );
}
