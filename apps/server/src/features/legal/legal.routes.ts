import { LEGAL_PATHS } from "@cloche/domain";
import escapeHtml from "escape-html";
import type { FastifyInstance } from "fastify";
import type { Services } from "../../services";
import { LEGAL_TEXTS, type LegalText } from "./legal.text";

function renderPage({ title, paragraphsByHeading }: LegalText): string {
  const sections = Object.entries(paragraphsByHeading).map(
    ([heading, paragraph]) => `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(paragraph)}</p>`,
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Cloche</title>
<style>body { font: 16px/1.5 system-ui, sans-serif; max-width: 40em; margin: auto; padding: 20px } h2 { font-size: 1.1em }</style>
<main><h1>${escapeHtml(title)}</h1>${sections.join("")}</main>
</html>`;
}

export function registerLegalRoutes(app: FastifyInstance, { legalUrls }: Services): void {
  for (const document of ["terms", "privacy"] as const) {
    const url = legalUrls[document];
    const page = renderPage(LEGAL_TEXTS[document]);
    app.get(LEGAL_PATHS[document], { config: { access: "public" } }, (_request, reply) =>
      url ? reply.redirect(url) : reply.type("text/html; charset=utf-8").send(page),
    );
  }
}
