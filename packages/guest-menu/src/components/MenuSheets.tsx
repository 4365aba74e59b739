/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { ALLERGENS } from "@cloche/domain";
import type { VNode } from "preact";
import type { GuestVenue, PageContext } from "../page/page-context";
import { Icon } from "./Icon";
import { ReservationButton } from "./ReservationButton";
import { ReservationSheet } from "./ReservationSheet";
import { Sheet } from "./Sheet";

interface MenuSheetProps {
  context: PageContext;
}

interface VenueSheetProps extends MenuSheetProps {
  venue: GuestVenue;
}

function FilterOption({ name, label }: { name: string; label: string }): VNode {
  return (
    <label class="button">
      <input type="checkbox" name={name} />
      {label}
    </label>
  );
}

function FilterSheet({ context }: MenuSheetProps): VNode {
  const { filters, product, allergens } = context.messages;
  return (
    <Sheet context={context} id="filters">
      <div class="sheet-body">
        <h2 id="filters-title">{filters.title}</h2>
        <fieldset class="options">
          <legend>{filters.diet}</legend>
          <FilterOption name="vegan" label={product.vegan} />
          <FilterOption name="gluten-free" label={product.glutenFree} />
        </fieldset>
        <fieldset class="options">
          <legend>{filters.avoid}</legend>
          {ALLERGENS.map((allergen) => (
            <FilterOption name={allergen} label={allergens[allergen]} />
          ))}
        </fieldset>
        <p>{filters.caution}</p>
      </div>
      <div class="sheet-actions">
        <button class="button" id="clear-filters">
          {filters.clear}
        </button>
        <button class="button is-primary" data-close-sheet="">
          {filters.apply}
        </button>
      </div>
    </Sheet>
  );
}

function ProductSheet({ context, venue }: VenueSheetProps): VNode {
  return (
    <Sheet context={context} id="product-view">
      <div class="gallery" id="gallery" data-preserve="" />
      <div class="sheet-body" id="product-details" data-preserve="" />
      <p class="toast">{context.messages.page.offline}</p>
      <ReservationButton context={context} venue={venue} />
      <div class="sheet-actions">
        <button class="button is-primary" id="shortlist-toggle">
          {context.messages.shortlist.add}
        </button>
        <button class="button" id="share">
          <Icon name="share" />
          <span>{context.messages.product.share}</span>
        </button>
      </div>
    </Sheet>
  );
}

function ShortlistSheet({ context }: MenuSheetProps): VNode {
  const { title, instructions } = context.messages.shortlist;
  return (
    <Sheet context={context} id="shortlist">
      <div class="sheet-body">
        <h2 id="shortlist-title">{title}</h2>
        <p>{instructions}</p>
        <ul class="shortlist" id="shortlist-rows" data-preserve="" />
      </div>
    </Sheet>
  );
}

/** The browser script fills the elements marked `data-preserve`. */
export function MenuSheets({ context, venue }: VenueSheetProps): VNode {
  return (
    <>
      <ProductSheet context={context} venue={venue} />
      <FilterSheet context={context} />
      <ShortlistSheet context={context} />
      <ReservationSheet context={context} venue={venue} />
    </>
  );
}
