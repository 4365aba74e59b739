import { getLatestReservationDate, isOutsideOpeningHours } from "@cloche/domain";
import { formatMessage } from "../locales/format-message";
import type { ReservationFormData } from "../page/page-contract";
import { getCurrentTime } from "./clock";
import { delegateEvent, findElement, setText } from "./dom";
import { formatCount } from "./format-count";
import { addPageListener } from "./page-events";
import { findStoredStatusPath, sendReservationRequest } from "./reservation-request";
import { type FieldValues, findFormErrors, type FormError } from "./reservation-validation";
import { closeSheet } from "./sheets";

const FORM_SELECTOR = "#reservation-form";

let errors: FormError[] = [];
let isSending = false;

function getFormData(): ReservationFormData {
  return JSON.parse(findElement("#reservation-data")?.textContent ?? "") as ReservationFormData;
}

function listControls(): HTMLInputElement[] {
  return [...document.querySelectorAll<HTMLInputElement>(`${FORM_SELECTOR} [name]`)];
}

function readValues(): FieldValues {
  return Object.fromEntries(
    listControls().map(({ name, value }) => [name, value.trim()]),
  ) as FieldValues;
}

/** Returns the venue's clock as `YYYY-MM-DDTHH:MM`. Swedish writes dates in that order. */
function getLocalNow(): string {
  const { timeZone } = getFormData();
  return new Date(getCurrentTime())
    .toLocaleString("sv", { timeZone })
    .replace(" ", "T")
    .slice(0, 16);
}

function renderForm(): void {
  if (!findElement(`[open] > ${FORM_SELECTOR}`)) return;
  const { messages, openingHours } = getFormData();

  function describeError(field?: string): string {
    const error = errors.find((candidate) => candidate.field === field);
    if (!error) return "";
    const { message, min = 0, max = 0 } = error;
    return formatMessage(messages[message], { min: formatCount(min), max: formatCount(max) });
  }

  for (const control of listControls()) {
    const text = describeError(control.name);
    control.setAttribute("aria-invalid", String(text !== ""));
    setText(`#${control.id}-error`, text);
  }
  setText("#reservation-error", describeError());
  setText("#reservation-submit", isSending ? messages.sending : messages.submit);

  const { date, time } = readValues();
  const isClosed = date !== "" && time !== "" && isOutsideOpeningHours(openingHours, date, time);
  setText("#reservation-warning", isClosed ? messages.outsideOpeningHours : "");

  const statusPath = findStoredStatusPath();
  const link = findElement("#reservation-link");
  link?.toggleAttribute("hidden", !statusPath);
  if (statusPath) link?.setAttribute("href", statusPath);
}

function prepareForm(): void {
  const dateInput = document.querySelector<HTMLInputElement>("#reservation-date");
  if (!dateInput) return;
  dateInput.min = getLocalNow().slice(0, 10);
  dateInput.max = getLatestReservationDate(dateInput.min);
  dateInput.value ||= dateInput.min;
  renderForm();
}

function showErrors(nextErrors: FormError[]): void {
  errors = nextErrors;
  renderForm();
  findElement(`${FORM_SELECTOR} [aria-invalid="true"]`)?.focus();
}

async function submitForm(form: HTMLFormElement): Promise<void> {
  const values = readValues();
  showErrors(findFormErrors(values, getLocalNow()));
  if (errors.length > 0) return;

  isSending = true;
  renderForm();
  const result = await sendReservationRequest(values);
  isSending = false;
  if ("error" in result) {
    showErrors([result.error]);
    return;
  }
  form.reset();
  closeSheet("reservation");
  location.assign(result.statusPath);
}

/** Call after `startSheets`, whose click handler opens the sheet. */
export function startReservationForm(): void {
  addPageListener("pageRendered", renderForm);
  delegateEvent("click", '[data-open-sheet="reservation"]', prepareForm);
  delegateEvent("input", FORM_SELECTOR, () => {
    // Typing updates or clears the displayed errors, and adds none.
    const invalidFields = errors.map(({ field }) => field);
    errors = findFormErrors(readValues(), getLocalNow()).filter(({ field }) =>
      invalidFields.includes(field),
    );
    renderForm();
  });
  delegateEvent("submit", FORM_SELECTOR, (form, event) => {
    event.preventDefault();
    if (!isSending) void submitForm(form as HTMLFormElement);
  });
}
