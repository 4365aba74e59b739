/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

interface NoticeProps {
  title: string;
  /** Empty strings are left out. */
  paragraphs: string[];
  /** `h1` on a page without a masthead. */
  headingTag: "h1" | "h2";
}

export function Notice({ title, paragraphs, headingTag: Heading }: NoticeProps): VNode {
  return (
    <div class="notice" id="notice">
      <Heading>{title}</Heading>
      {paragraphs.map((paragraph) => paragraph && <p>{paragraph}</p>)}
    </div>
  );
}
