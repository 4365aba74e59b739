/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { PageContext } from "../page/page-context";
import { Icon } from "./Icon";

/** What floats above the bottom of the page: toasts and the shortlist's button. */
export function Overlay({ context }: { context: PageContext }): VNode {
  return (
    <aside class="overlay" id="overlay">
      <div id="toasts" role="status" data-preserve="" />
      <button class="button is-primary" id="shortlist-button" data-open-sheet="shortlist" hidden>
        <Icon name="list" />
        {context.messages.shortlist.title} <span class="count" />
      </button>
    </aside>
  );
}
