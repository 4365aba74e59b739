/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { toDialableNumber } from "@cloche/domain";
import type { VNode } from "preact";
import type { GuestVenue, PageContext } from "../page/page-context";
import { createTimetable } from "../page/schedule-text";
import { Icon } from "./Icon";

/** At the full title size, a longer venue name pushes the menu off a small screen. */
const MAX_FULL_SIZE_NAME_LENGTH = 32;

interface MastheadProps {
  context: PageContext;
  venue: GuestVenue;
  /** Displayed beside the opening hours. */
  action?: VNode;
}

function OpeningHours({ context, venue }: MastheadProps): VNode {
  const { openingHours, closed } = context.messages.page;
  return (
    <details class="hours">
      <summary>
        {openingHours}
        <Icon name="chevron" />
      </summary>
      <dl>
        {createTimetable(venue.openingHours, context).map(({ days, periods }) => (
          <>
            <dt>{days}</dt>
            <dd>{periods.length > 0 ? periods.map((period) => <bdi>{period}</bdi>) : closed}</dd>
          </>
        ))}
      </dl>
    </details>
  );
}

export function Masthead({ context, venue, action }: MastheadProps): VNode {
  const { design, assets } = context;
  const isNameLong = venue.name.length > MAX_FULL_SIZE_NAME_LENGTH;
  return (
    <header class="masthead" id="masthead">
      {design.coverUrl && (
        <img
          class="cover"
          src={assets.getMediaUrl(design.coverUrl, "wide")}
          alt=""
          fetchpriority="high"
        />
      )}
      <div class="identity">
        {design.logoUrl && (
          <img class="logo" src={assets.getMediaUrl(design.logoUrl, "narrow")} alt="" />
        )}
        <h1 class={isNameLong ? "is-long" : undefined} lang={venue.defaultLang}>
          <bdi>{venue.name}</bdi>
        </h1>
        {(venue.address || venue.phone) && (
          <address class="contact" lang={venue.defaultLang}>
            {venue.address && <bdi>{venue.address}</bdi>}
            {venue.phone && (
              <a href={`tel:${toDialableNumber(venue.phone)}`} dir="ltr">
                {venue.phone}
              </a>
            )}
          </address>
        )}
        <div class="masthead-actions">
          {venue.openingHours.length > 0 && <OpeningHours context={context} venue={venue} />}
          {action}
        </div>
      </div>
    </header>
  );
}
