/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from "preact";
import type { PageContext } from "../page/page-context";
import { Icon } from "./Icon";

interface SheetProps {
  context: PageContext;
  /** `children` must include a heading with the ID `<id>-title`. */
  id: string;
  children: ComponentChildren;
}

/** A modal bottom sheet. A button with `data-open-sheet={id}` opens it. */
export function Sheet({ context, id, children }: SheetProps): VNode {
  return (
    <dialog class="sheet" id={id} aria-labelledby={`${id}-title`}>
      <div class="sheet-close">
        <button data-close-sheet="" aria-label={context.messages.page.close}>
          <Icon name="close" />
        </button>
      </div>
      {children}
    </dialog>
  );
}
