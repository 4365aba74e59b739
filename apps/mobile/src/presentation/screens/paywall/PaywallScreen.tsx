import { useEffect, useState, type ReactElement } from "react";
import { useCurrentVenue } from "@/application/session";
import { EmptyState, ScreenContainer, ScreenHeader, useToast } from "@/presentation/components";
import { usePermission } from "@/presentation/hooks";
import type { RootScreenProps } from "@/presentation/navigation/routes";
import { formatCount } from "@/presentation/text/count.text";
import { Offer } from "./Offer";
import { getOfferHeading, type OfferType } from "./offer.text";

export function PaywallScreen({ navigation, route }: RootScreenProps<"Paywall">): ReactElement {
  const venue = useCurrentVenue();
  const canManageBilling = usePermission("billing:manage");
  const showToast = useToast();
  const [initialVenue] = useState(venue);
  const type: OfferType = initialVenue.plan === "premium" ? "credits" : "premium";
  const heading = getOfferHeading(type, route.params.feature);

  // The venue is watched, because a pending or interrupted purchase is granted in the background.
  const addedCreditCount = venue.credits - initialVenue.credits;
  const isGranted = type === "premium" ? venue.plan === "premium" : addedCreditCount > 0;
  const successMessage =
    type === "premium" ? "Premium is active" : `${formatCount(addedCreditCount, "credit")} added`;
  useEffect(() => {
    if (!isGranted || !navigation.isFocused()) return;
    showToast(successMessage);
    navigation.goBack();
  }, [isGranted, successMessage, navigation, showToast]);

  return (
    <>
      <ScreenHeader title={type === "premium" ? "Cloche Premium" : "3D credits"} />
      {canManageBilling ? (
        <Offer type={type} heading={heading} />
      ) : (
        <ScreenContainer>
          <EmptyState
            icon="sparkles-outline"
            title={heading.title}
            message={`${heading.message} Ask an owner of ${venue.name} to ${type === "premium" ? "subscribe" : "buy credits"} under Profile in their app.`}
            action={{ label: "Go back", onPress: () => navigation.goBack() }}
          />
        </ScreenContainer>
      )}
    </>
  );
}
