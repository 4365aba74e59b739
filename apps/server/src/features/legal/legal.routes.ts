import { LEGAL_PATHS } from "@cloche/domain";
import escapeHtml from "escape-html";
import type { FastifyInstance } from "fastify";
import { PUBLIC_ROUTE } from "../../http/access-control";
import { type HtmlPage, sendHtmlPage } from "../../http/html-page";
import type { Services } from "../../services";
import { LEGAL_TEXTS, type LegalText } from "./legal.text";

function renderPage({ title, paragraphsByHeading }: LegalText): HtmlPage {
  const sections = Object.entries(paragraphsByHeading).map(
    ([heading, paragraph]) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(paragraph)}</p>`,
  );
  return { title, html: sections.join("") };
}

export function registerLegalRoutes(app: FastifyInstance, { legalUrls }: Services): void {
  for (const document of ["terms", "privacy"] as const) {
    const url = legalUrls[document];
    const page = renderPage(LEGAL_TEXTS[document]);
    app.get(LEGAL_PATHS[document], PUBLIC_ROUTE, (_request, reply) =>
      url ? reply.redirect(url) : sendHtmlPage(reply, page),
    );
  }
}
