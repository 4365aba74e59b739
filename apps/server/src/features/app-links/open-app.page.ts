import { VERIFICATION, type VerificationLink } from "@cloche/domain";
import { type HtmlPage, type PageLink, renderLink } from "../../http/html-page";

/** `scheme` in the app's app.json. */
const APP_SCHEME = "cloche";

export const INCOMPLETE_LINK_PAGE: HtmlPage = {
  title: "This link is incomplete",
  html: "<p>Open it again from the e-mail, or type the e-mail's code into the Cloche app.</p>",
};

/** Displayed where the system did not pass the link to the app. */
export function renderOpenAppPage(link: VerificationLink, storeLinks: PageLink[]): HtmlPage {
  const url = `${APP_SCHEME}://${VERIFICATION.linkPath}?${new URLSearchParams(link).toString()}`;
  return {
    title: "Continue in the app",
    html: `
      <p>This link works once, for ${VERIFICATION.lifetimeMinutes} minutes.</p>
      ${renderLink({ label: "Open Cloche", url }, "button")}
      <h2>Reading this on another device?</h2>
      <p>Type the code from the e-mail into Cloche on your phone.</p>
      <h2>Don't have the app?</h2>
      <p>Install Cloche from the App Store or Google Play, then open this link again.</p>
      ${storeLinks.map((storeLink) => renderLink(storeLink, "button secondary")).join("")}`,
  };
}
