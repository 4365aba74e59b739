/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import { Icon } from "./Icon";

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
      <Icon name="cloche" />
      <Heading>{title}</Heading>
      {paragraphs.map((paragraph) => paragraph && <p>{paragraph}</p>)}
    </div>
  );
}
