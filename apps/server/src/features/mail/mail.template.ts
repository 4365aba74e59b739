import escapeHtml from "escape-html";
import type { MailMessage } from "../../infrastructure/mailer";

/** A paragraph, a link shown as a button, or a code to type. All strings are plain text. */
export type MailBlock = string | { label: string; url: string } | { code: string };

export interface MailContent {
  to: string;
  subject: string;
  blocks: MailBlock[];
  /** BCP 47 tag. Default: "en". */
  lang?: string;
}

const ACCENT_COLOR = "#7b2d6b";
const BODY_STYLE = "font:16px/1.5 system-ui,sans-serif;max-width:560px;margin:auto;padding:24px";
const BUTTON_STYLE = `display:inline-block;padding:12px 20px;border-radius:4px;background:${ACCENT_COLOR};color:#fff;text-decoration:none`;
const CODE_STYLE = "font:600 28px monospace;letter-spacing:4px";

function renderTextBlock(block: MailBlock): string {
  if (typeof block === "string") return block;
  return "code" in block ? block.code : `${block.label}:\n${block.url}`;
}

function renderHtmlBlock(block: MailBlock): string {
  if (typeof block === "string") {
    return `<p dir="auto">${escapeHtml(block).replaceAll("\n", "<br>")}</p>`;
  }
  if ("code" in block) return `<p style="${CODE_STYLE}">${escapeHtml(block.code)}</p>`;
  return `<p dir="auto"><a href="${escapeHtml(block.url)}" style="${BUTTON_STYLE}">${escapeHtml(block.label)}</a></p>`;
}

export function renderMail({ to, subject, blocks, lang = "en" }: MailContent): MailMessage {
  const html = [
    `<!doctype html><html lang="${escapeHtml(lang)}"><body style="${BODY_STYLE}">`,
    `<h1 dir="auto" style="font-size:22px">${escapeHtml(subject)}</h1>`,
    ...blocks.map(renderHtmlBlock),
    "</body></html>",
  ].join("\n");
  return { to, subject, text: blocks.map(renderTextBlock).join("\n\n"), html };
}
