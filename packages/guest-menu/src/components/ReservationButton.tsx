/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { GuestVenue, PageContext } from "../page/page-context";
import { Icon } from "./Icon";

interface ReservationButtonProps {
  context: PageContext;
  venue: GuestVenue;
}

export function ReservationButton({ context, venue }: ReservationButtonProps): VNode | null {
  if (!venue.acceptsReservations) return null;
  return (
    <button class="button reservation-button needs-script" data-open-sheet="reservation">
      <Icon name="calendar" />
      {context.messages.reservationForm.title}
    </button>
  );
}
