import escapeHtml from "escape-html";
import type { FastifyReply } from "fastify";

export interface HtmlPage {
  /** Plain text. */
  title: string;
  /** Markup, in which the caller has escaped all text. */
  html: string;
}

export interface PageLink {
  label: string;
  url: string;
}

const STYLES = `
:root { --card: #eee; --muted: #625e63; --accent: #861270; --fill: #861270; --danger: #b3261e; --notice: #fff0d9 }
@media (prefers-color-scheme: dark) {
  :root { --card: #222; --muted: #a39fa5; --accent: #ee8fdc; --fill: #a82290; --danger: #ff948a; --notice: #2e1d05 }
}
* { box-sizing: border-box }
body { font: 16px/1.5 system-ui, sans-serif; max-width: 36em; margin: auto; padding: 20px; overflow-wrap: anywhere }
header { color: var(--accent); font-size: 20px; font-weight: 700; margin: 8px 0 32px }
h1 { font-size: 28px; line-height: 1.2 }
h2, legend { font-size: 17px; font-weight: 600; padding: 0 }
h2 { margin: 28px 0 -8px }
a { color: var(--accent) }
small { display: block; color: var(--muted); font-size: 14px }
fieldset { border: 0; margin: 24px 0; padding: 0; min-width: 0 }
fieldset label { display: flex; gap: 12px; padding: 12px 0; border-bottom: 1px solid var(--card) }
[type=radio] { flex: none; width: 20px; height: 20px; margin: 2px 0; accent-color: var(--accent) }
[type=email], .button { display: block; width: 100%; margin: 8px 0 12px; padding: 12px; border: 0; border-radius: 4px; font: inherit }
[type=email] { background: var(--card); border: 1px solid var(--muted) }
.button { background: var(--fill); color: #fff; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
.secondary { background: var(--card); color: inherit }
.destructive { background: #b3261e }
.notice { background: var(--notice); border-radius: 4px; padding: 12px }
[role=alert] { color: var(--danger) }`;

export function renderLink({ label, url }: PageLink, className = ""): string {
  return `<a class="${className}" href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}

/** Sends one of Cloche's own pages. It is never cached, because its URL or form can hold a token. */
export function sendHtmlPage(reply: FastifyReply, { title, html }: HtmlPage): FastifyReply {
  const document = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Cloche</title>
<style>${STYLES}</style>
<header>Cloche</header>
<main><h1>${escapeHtml(title)}</h1>${html}</main>
</html>`;
  return reply.header("cache-control", "no-store").type("text/html; charset=utf-8").send(document);
}
