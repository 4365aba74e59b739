import {
  ACCOUNT_DELETION_WARNING,
  type ErrorCode,
  getRenewalWarning,
  MANAGE_SUBSCRIPTION_URLS,
  type SoleOwnedVenue,
  type Store,
  VENUE_DELETION_WARNING,
  VERIFICATION,
} from "@cloche/domain";
import escapeHtml from "escape-html";
import { type HtmlPage, renderLink } from "../../http/html-page";

export const DELETION_PATHS = { request: "/account/delete", confirm: "/account/delete/confirm" };

/** Each venue's radio group is named by its ID. Its value is a member's ID, or this. */
export const DELETE_VENUE_VALUE = "delete";

const TEAM_CHANGED_MESSAGE =
  "A venue still needs an owner, so nothing was deleted. Open the link in the e-mail again, and choose what happens to it.";

const MESSAGES_BY_CODE: Partial<Record<ErrorCode, string>> = {
  invalid_link: "This link has expired or was already used.",
  last_owner: TEAM_CHANGED_MESSAGE,
  not_found: TEAM_CHANGED_MESSAGE,
  rate_limited: "Too many links were requested. Use the latest one, or try again in 15 minutes.",
};

export const DELETED_PAGE: HtmlPage = {
  title: "Your account is deleted",
  html: "<p>If you pay for Premium, cancel the subscription in the App Store or Google Play.</p>",
};

export function renderRequestPage(email = "", errorMessage = ""): HtmlPage {
  return {
    title: "Delete your Cloche account",
    html: `
      <p>${escapeHtml(ACCOUNT_DELETION_WARNING)} If you are a venue's only owner, you first name another owner or delete the venue.</p>
      <p>We'll e-mail you a link to confirm. You can also do this in the app, under Settings.</p>
      <form method="post" action="${DELETION_PATHS.request}">
        <label>E-mail <input type="email" name="email" autocomplete="email" required value="${escapeHtml(email)}"></label>
        <p role="alert">${escapeHtml(errorMessage)}</p>
        <button class="button">E-mail me the link</button>
      </form>`,
  };
}

export function renderMailSentPage(email: string): HtmlPage {
  return {
    title: "Check your e-mail",
    html: `<p>We wrote to <b>${escapeHtml(email)}</b>. If it has an account, the link in that e-mail works for ${VERIFICATION.lifetimeMinutes} minutes. Nothing is deleted until you confirm.</p>`,
  };
}

function renderOption(venueId: string, value: string, title: string, subtitle: string): string {
  return `<label><input type="radio" name="${venueId}" value="${value}" required><span>${escapeHtml(title)}<small>${escapeHtml(subtitle)}</small></span></label>`;
}

function renderRenewalNotice(store: Store): string {
  const link = renderLink({ label: "Manage subscription", url: MANAGE_SUBSCRIPTION_URLS[store] });
  return `<p class="notice">${escapeHtml(getRenewalWarning(store))} ${link}</p>`;
}

function renderVenueOptions({ id, name, otherMembers, renewingStore }: SoleOwnedVenue): string {
  const successorOptions = otherMembers.map(({ id: memberId, displayName, invitedEmail }) =>
    renderOption(id, memberId, `Make ${displayName ?? invitedEmail} the owner`, invitedEmail),
  );
  return `
    <fieldset>
      <legend>You are the only owner of ${escapeHtml(name)}</legend>
      ${successorOptions.join("")}
      ${renderOption(id, DELETE_VENUE_VALUE, `Delete ${name}`, VENUE_DELETION_WARNING)}
      ${renewingStore ? renderRenewalNotice(renewingStore) : ""}
    </fieldset>`;
}

export function renderConfirmationPage(
  email: string,
  token: string,
  venues: SoleOwnedVenue[],
): HtmlPage {
  return {
    title: "Delete this account?",
    html: `
      <p><b>${escapeHtml(email)}</b></p>
      <p>${escapeHtml(ACCOUNT_DELETION_WARNING)}</p>
      <form method="post" action="${DELETION_PATHS.confirm}">
        <input type="hidden" name="token" value="${escapeHtml(token)}">
        ${venues.map(renderVenueOptions).join("")}
        <button class="button destructive">Delete my account</button>
      </form>`,
  };
}

export function renderErrorPage(code: ErrorCode): HtmlPage {
  const message = MESSAGES_BY_CODE[code] ?? "Something went wrong. Try again soon.";
  const link = renderLink({ label: "Start again", url: DELETION_PATHS.request }, "button");
  return { title: "That didn't work", html: `<p>${escapeHtml(message)}</p>${link}` };
}
