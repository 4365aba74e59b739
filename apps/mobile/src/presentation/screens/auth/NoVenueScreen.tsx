import type { ReactElement } from "react";
import { refreshAccount, signOut } from "@/application/session";
import { EmptyState, ScreenContainer, ScreenHeader } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";

export function NoVenueScreen(): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  return (
    <ScreenContainer layout="fill">
      <ScreenHeader title="" />
      <EmptyState
        icon="storefront-outline"
        title="You aren't on a venue's team"
        message="Ask the venue's owner to invite your e-mail address."
        action={{ label: "Check again", onPress: () => dispatchWithToast(refreshAccount()) }}
        secondaryAction={{ label: "Sign out", onPress: () => dispatchWithToast(signOut()) }}
      />
    </ScreenContainer>
  );
}
