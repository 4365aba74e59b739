/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { PageContext } from "../page/page-context";

export function AgeGate({ context }: { context: PageContext }): VNode {
  const { question, explanation, yes, no } = context.messages.ageGate;
  return (
    <div class="age-gate needs-script" id="age-gate" role="group" aria-label={question}>
      <p>
        <strong>{question}</strong> {explanation}
      </p>
      <div>
        <button class="button" data-age-answer="yes">
          {yes}
        </button>
        <button class="button" data-age-answer="no">
          {no}
        </button>
      </div>
    </div>
  );
}
