/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { DEFAULT_DESIGN } from "@cloche/domain";
import { Masthead } from "./components/Masthead";
import { Notice } from "./components/Notice";
import { createPageContext, type GuestVenue, type PageOptions } from "./page/page-context";
import { renderDocument } from "./page/render-document";

export interface NoticePageOptions extends PageOptions {
  /** `unknown`: no venue has the slug or code. `unavailable`: no menu can be shown now. */
  reason: "unknown" | "unavailable";
  venue?: GuestVenue;
}

/** Returns the HTML shown in place of a menu. It polls, and becomes the menu once there is one. */
export function renderNoticePage(options: NoticePageOptions): string {
  const { reason, venue } = options;
  const context = createPageContext(
    options,
    DEFAULT_DESIGN,
    venue?.defaultLang ?? options.language,
  );
  const { notice } = context.messages;
  const title = reason === "unknown" ? notice.unknownTitle : notice.unavailableTitle;
  return renderDocument(
    { context, venue, metadata: { title: venue?.name ?? title, isIndexed: false } },
    <>
      {venue && <Masthead context={context} venue={venue} />}
      <main id="main">
        <Notice title={title} paragraphs={[notice.askStaff]} headingTag={venue ? "h2" : "h1"} />
      </main>
    </>,
  );
}
