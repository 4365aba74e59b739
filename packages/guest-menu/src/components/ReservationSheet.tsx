/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { cloneElement, type VNode } from "preact";
import { formatMessage } from "../locales/format-message";
import type { GuestVenue, PageContext } from "../page/page-context";
import type { ReservationField, ReservationFormData } from "../page/page-contract";
import { JsonScript } from "./JsonScript";
import { Sheet } from "./Sheet";

interface ReservationSheetProps {
  context: PageContext;
  venue: GuestVenue;
}

interface FieldProps {
  context: PageContext;
  name: ReservationField;
  /** The control, which gets its name, label and error from the field. */
  children: VNode;
}

function Field({ context, name, children }: FieldProps): VNode {
  const id = `reservation-${name}`;
  return (
    <div class="field">
      <label for={id}>{context.messages.reservationForm[name]}</label>
      {cloneElement(children, { id, name, "aria-describedby": `${id}-error` })}
      <p class="error" id={`${id}-error`} />
    </div>
  );
}

function ReservationForm({ context, venue }: ReservationSheetProps): VNode {
  const { reservationForm: labels, reservationErrors } = context.messages;
  const { submit, sending, outsideOpeningHours } = labels;
  const formData: ReservationFormData = {
    timeZone: venue.timeZone,
    openingHours: venue.openingHours,
    messages: { ...reservationErrors, submit, sending, outsideOpeningHours },
  };
  return (
    // Without the guest script, as in the preview, a `dialog` form only closes its sheet.
    <form id="reservation-form" method="dialog" noValidate>
      <div class="sheet-body">
        <h2 id="reservation-title">{labels.title}</h2>
        <p>{formatMessage(labels.explanation, { venue: venue.name })}</p>
        <Field context={context} name="name">
          <input autocomplete="name" dir="auto" required />
        </Field>
        <Field context={context} name="contact">
          <input autocomplete="email" inputmode="email" autocapitalize="none" dir="ltr" required />
        </Field>
        <div class="field-row">
          <Field context={context} name="date">
            <input type="date" required />
          </Field>
          <Field context={context} name="time">
            <input type="time" required />
          </Field>
          <div class="callout" id="reservation-warning" role="status" />
        </div>
        <Field context={context} name="partySize">
          <input inputmode="numeric" value="2" required />
        </Field>
        <Field context={context} name="note">
          <textarea rows={2} dir="auto" />
        </Field>
        <p>{labels.privacy}</p>
      </div>
      <div class="sheet-actions">
        <p class="error" id="reservation-error" role="alert" />
        <button class="button is-primary" id="reservation-submit">
          {submit}
        </button>
        <a class="button" id="reservation-link" hidden>
          {context.messages.reservationStatus.title}
        </a>
      </div>
      <JsonScript id="reservation-data" type="application/json" value={formData} />
    </form>
  );
}

/** The sheet stays when reservations are switched off, to tell a guest who has it open. */
export function ReservationSheet({ context, venue }: ReservationSheetProps): VNode {
  return (
    <Sheet context={context} id="reservation">
      {venue.acceptsReservations ? (
        <ReservationForm context={context} venue={venue} />
      ) : (
        <div class="sheet-body">
          <h2 id="reservation-title">{context.messages.reservationErrors.disabled}</h2>
        </div>
      )}
    </Sheet>
  );
}
