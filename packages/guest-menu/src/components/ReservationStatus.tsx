/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Reservation } from "@cloche/domain";
import type { VNode } from "preact";
import { formatMessage } from "../locales/format-message";
import type { GuestVenue, PageContext } from "../page/page-context";
import { createPageLink } from "../page/page-links";
import { listVisitDetails } from "../reservation-text";
import { Icon } from "./Icon";

const STATUS_ICONS = {
  new: "clock",
  accepted: "check",
  declined: "close",
  cancelled: "close",
} as const;

interface ReservationStatusProps {
  context: PageContext;
  venue: GuestVenue;
  reservation: Reservation;
  isCancellable: boolean;
}

/** Posts to the page's own URL, and needs no script. */
function CancellationForm({ context }: { context: PageContext }): VNode {
  const { reservationStatus, ageGate } = context.messages;
  return (
    <details id="cancellation">
      <summary class="button">{reservationStatus.cancel}</summary>
      <form method="post" enctype="text/plain">
        <p>{reservationStatus.confirmCancel}</p>
        <button class="button is-primary">{ageGate.yes}</button>
      </form>
    </details>
  );
}

export function ReservationStatus({
  context,
  venue,
  reservation,
  isCancellable,
}: ReservationStatusProps): VNode {
  const { reservationForm, reservationStatus, page } = context.messages;
  const { status, name, message, statusUrl } = reservation;
  const details = [
    { label: reservationForm.name, value: name },
    ...listVisitDetails(reservation, venue.timeZone),
  ];
  return (
    <div class="reservation-status">
      <div role="status">
        <Icon name={STATUS_ICONS[status]} />
        <h2>{reservationStatus[status]}</h2>
      </div>
      {status === "new" && (
        <p class="callout">
          {reservationForm.sent}
          <a href={statusUrl} dir="ltr">
            {statusUrl}
          </a>
        </p>
      )}
      {message && (
        <p class="callout">
          <strong>{formatMessage(reservationStatus.venueMessage, { venue: venue.name })}</strong>
          <bdi>{message}</bdi>
        </p>
      )}
      <dl>
        {details.map(({ label, value }) => (
          <div>
            <dt>{label}</dt>
            <dd>
              <bdi>{value}</bdi>
            </dd>
          </div>
        ))}
      </dl>
      {status === "new" && (
        <p>{formatMessage(reservationForm.explanation, { venue: venue.name })}</p>
      )}
      <a
        class="button is-primary"
        href={venue.url + createPageLink({ language: context.language })}
      >
        {page.fullMenu}
      </a>
      {isCancellable && <CancellationForm context={context} />}
      <small>{reservationForm.privacy}</small>
    </div>
  );
}
