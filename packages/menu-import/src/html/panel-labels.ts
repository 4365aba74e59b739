import type { Element } from "domhandler";
import { DomUtils } from "htmlparser2";
import type { PanelLabel } from "../layout/text-run";
import { getShortText, getText, listElements } from "./dom";

/** The page's tab, filter and accordion controls, by the ID, class or value that each one shows. */
export interface PanelIndex {
  labelsByKey: Map<string, PanelLabel>;
  controls: Set<Element>;
}

const TARGET_ATTRIBUTE =
  /^(?:aria-controls|data-(?:.*-)?(?:target|filter|tab|cat|[ck]ategor\w+|group|section|menu|type))$/;
/** The first string argument in an event handler, as in `showTab(event, 'drinks')`. */
const HANDLER_ARGUMENT = /[(,] ?['"][#.]?([^'"]+)/;
/** What a panel's ID adds to its control's key, as in `tab-drinks`. */
const PANEL_ID_AFFIX =
  /^(?:tab|panel?|menu|cat|category|section|content)[-_]|[-_](?:tab|panel?|menu|section|content)$/;
const GENERIC_KEY = /^(?:\*|all|top|main|content|menu|home|)$/i;
const MAX_LABEL_LENGTH = 50;

function getControlKey({ attribs }: Element): string | undefined {
  for (const name in attribs) {
    if (TARGET_ATTRIBUTE.test(name)) return attribs[name]?.replace(/^[#.]/, "");
  }
  if (attribs.href && /^#[^!]/.test(attribs.href)) return attribs.href.slice(1);
  return (
    attribs.for ?? attribs.value ?? (attribs.onclick && HANDLER_ARGUMENT.exec(attribs.onclick)?.[1])
  );
}

export function indexPanels(elements: readonly Element[]): PanelIndex {
  const index: PanelIndex = { labelsByKey: new Map(), controls: new Set() };
  for (const element of elements) {
    const key = getControlKey(element);
    if (key === undefined || GENERIC_KEY.test(key)) continue;
    const fullText = getShortText(element, MAX_LABEL_LENGTH);
    // A product card can carry the same attributes as a control; its price tells them apart.
    if (!/\p{L}/u.test(fullText) || /\d[.,]\d|\d{3}|\p{Sc}/u.test(fullText)) continue;
    const heading = listElements(element).find((child) => /^h\d$/.test(child.name));
    if (!index.labelsByKey.has(key))
      index.labelsByKey.set(key, { text: heading ? getText(heading) : fullText });
    index.controls.add(element);
  }
  // Without a control, as where a script adds them, the value that a filter selects by is the label.
  for (const { attribs } of elements) {
    const key = attribs["data-category"];
    if (
      key &&
      !/\d/.test(key) &&
      ![key, ...key.split(" ")].some((part) => index.labelsByKey.has(part))
    )
      index.labelsByKey.set(key, { text: key });
  }
  return index;
}

/** Returns the label of the control that shows `element`. */
export function findPanelLabel(
  element: Element,
  { labelsByKey, controls }: PanelIndex,
): PanelLabel | undefined {
  if (labelsByKey.size === 0 || controls.has(element)) return undefined;
  const { attribs } = element;
  for (const name in attribs) {
    if (name !== "id" && name !== "class" && !TARGET_ATTRIBUTE.test(name)) continue;
    const value = attribs[name] ?? "";
    for (const key of value.includes(" ") ? [value, ...value.split(" ")] : [value]) {
      const label =
        labelsByKey.get(key) ?? (name === "id" && labelsByKey.get(key.replace(PANEL_ID_AFFIX, "")));
      if (label) return label;
    }
  }
  // Tabs without a script show the panel that follows their label's radio button.
  const { type, id = "" } = DomUtils.prevElementSibling(element)?.attribs ?? {};
  return type === "radio" ? labelsByKey.get(id) : undefined;
}
