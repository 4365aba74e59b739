/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

interface JsonScriptProps {
  id?: string;
  type: "application/json" | "application/ld+json";
  value: object | undefined;
}

/** Embeds `value` with every `<` escaped, so no string in it can end the element. */
export function JsonScript({ id, type, value }: JsonScriptProps): VNode | null {
  if (!value) return null;
  const json = JSON.stringify(value).replace(/</g, "\\u003c");
  return <script id={id} type={type} dangerouslySetInnerHTML={{ __html: json }} />;
}
