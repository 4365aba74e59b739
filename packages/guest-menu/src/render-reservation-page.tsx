/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_DESIGN, type DesignSettings, type Reservation } from "@cloche/domain";
import { Masthead } from "./components/Masthead";
import { Notice } from "./components/Notice";
import { ReservationStatus } from "./components/ReservationStatus";
import { createPageContext, type GuestVenue, type PageOptions } from "./page/page-context";
import { renderDocument } from "./page/render-document";

export interface ReservationPageOptions extends PageOptions {
  reservation: Reservation;
  isCancellable: boolean;
  venue: GuestVenue;
  design: DesignSettings;
}

/** Returns the HTML behind a guest's private link. It polls, so the answer appears by itself. */
export function renderReservationPage(options: ReservationPageOptions): string {
  const { reservation, isCancellable, venue, design } = options;
  const context = createPageContext(options, design, venue.defaultLang);
  const title = `${context.messages.reservationStatus.title} · ${venue.name}`;
  return renderDocument(
    { context, venue, metadata: { title, isIndexed: false } },
    <>
      <Masthead context={context} venue={venue} />
      <main id="main">
        <ReservationStatus
          context={context}
          venue={venue}
          reservation={reservation}
          isCancellable={isCancellable}
        />
      </main>
    </>,
  );
}

/** Returns the HTML for a link that is `unknown`, or whose reservation is `unavailable` for now. */
export function renderReservationNotice(
  options: PageOptions & { reason: "unknown" | "unavailable" },
): string {
  const context = createPageContext(options, DEFAULT_DESIGN, options.language);
  const { reservationStatus, page } = context.messages;
  const title = options.reason === "unknown" ? reservationStatus.notFound : page.loadFailed;
  return renderDocument(
    { context, metadata: { title, isIndexed: false } },
    <main id="main">
      <Notice title={title} paragraphs={[]} headingTag="h1" />
    </main>,
  );
}
