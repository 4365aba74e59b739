/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Language, MenuSnapshot } from "@cloche/domain";
import { LanguageLinks } from "./components/LanguageLinks";
import { Masthead } from "./components/Masthead";
import { MenuContent } from "./components/MenuContent";
import { MenuSheets } from "./components/MenuSheets";
import { type MenuTab, MenuTabs } from "./components/MenuTabs";
import { ReservationButton } from "./components/ReservationButton";
import { listCategories, type ListedCategory } from "./page/menu-content";
import { createPageContext, type GuestVenue, type PageOptions } from "./page/page-context";
import { createMenuMetadata, createProductMetadata } from "./page/page-metadata";
import { renderCategories, type RenderSteps } from "./page/render-categories";
import { renderDocument } from "./page/render-document";
import { describeMenu } from "./page/structured-data";

export interface GuestPageOptions extends PageOptions {
  venue: GuestVenue;
  snapshot: MenuSnapshot;
  /** The menus that the guest can switch between, this one included. */
  menuTabs?: MenuTab[];
  /** The guest's language, if the menu lacks it. Its link stays after a switch to another. */
  extraLanguage?: Language;
  /**
   * The target of a direct link. The page is then an excerpt with that product only, unless the
   * product is off the menu or behind the age gate.
   */
  productId?: string;
}

function findExcerpt(categories: ListedCategory[], productId?: string): ListedCategory | undefined {
  return categories
    .map((category) => ({
      ...category,
      products: category.products.filter(({ id, isAgeGated }) => id === productId && !isAgeGated),
    }))
    .find(({ products }) => products.length > 0);
}

/** As `renderGuestPage`, for a server that answers other requests between the steps. */
export function* renderGuestPageInSteps(options: GuestPageOptions): RenderSteps {
  const { venue, snapshot, menuTabs = [] } = options;
  const { menu, design } = snapshot;
  const context = createPageContext(options, design, venue.defaultLang);
  const listedCategories = listCategories(snapshot, options.now, venue.timeZone);
  const excerpt = findExcerpt(listedCategories, options.productId);
  const linkedProduct = excerpt?.products[0];
  const isExcerpt = excerpt !== undefined;
  const categories = excerpt ? [excerpt] : listedCategories;
  const metadata = {
    ...createMenuMetadata(venue, menu, categories, context),
    ...(linkedProduct && createProductMetadata(venue, linkedProduct, context)),
  };
  const menuData = describeMenu(venue, menu, context);
  const categoriesHtml = yield* renderCategories(context, categories, menuData);

  return renderDocument(
    { context, metadata, venue, menuId: menu.id, isExcerpt },
    <>
      <LanguageLinks context={context} menu={menu} extraLanguage={options.extraLanguage} />
      <Masthead
        context={context}
        venue={venue}
        action={<ReservationButton context={context} venue={venue} />}
      />
      <main id="main">
        <MenuTabs context={context} tabs={menuTabs} currentMenuId={menu.id} />
        <MenuContent
          context={context}
          snapshot={snapshot}
          categories={categories}
          categoriesHtml={categoriesHtml}
          isExcerpt={isExcerpt}
        />
        <ReservationButton context={context} venue={venue} />
      </main>
      <MenuSheets context={context} venue={venue} />
    </>,
  );
}

/** Returns the HTML of a menu as it is at `options.now`. Pure, and runs on Node and Hermes. */
export function renderGuestPage(options: GuestPageOptions): string {
  const steps = renderGuestPageInSteps(options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
