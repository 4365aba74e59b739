/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";

const ICON_PATHS = {
  calendar: "M4 6h16v14H4zm0 4h16M8 3v4m8-4v4",
  check: "m5 13 4 4L19 7",
  chevron: "m7 10 5 5 5-5",
  cloche: "M2 19h20M4 16a8 8 0 0 1 16 0zm8-8V6m-2 0h4",
  clock: "M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0m9-5v5l3 2",
  close: "m6 6 12 12M18 6 6 18",
  filter: "M4 7h16M7 12h10m-7 5h4",
  globe: "M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18",
  list: "M9 7h11M9 12h11M9 17h11M4 7h1m-1 5h1m-1 5h1",
  search: "M4 11a7 7 0 1 0 14 0 7 7 0 1 0-14 0m12 5 4 4",
  share: "M12 15V4M8 7l4-4 4 4M5 12v8h14v-8",
};

export function Icon({ name }: { name: keyof typeof ICON_PATHS }): VNode {
  return (
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
