import { getLocalDateTime, type Reservation, type Venue } from "@cloche/domain";
import { GUEST_MESSAGES } from "./locales";
import { formatMessage } from "./locales/format-message";

export interface AnswerText {
  subject: string;
  paragraphs: string[];
  link: { label: string; url: string };
}

/** Formats `at` on the venue's clock, in the calendar that the form's date field uses. */
export function formatVisitTime(
  at: string,
  timeZone: string,
  locale: string,
): { date: string; time: string } {
  // The domain's zone data applies the offset, because a runtime's own data can be older.
  const localTime = new Date(`${getLocalDateTime(at, timeZone)}:00Z`);
  return {
    date: localTime.toLocaleDateString(locale, {
      weekday: "long",
      day: "numeric",
      month: "long",
      year: "numeric",
      calendar: "gregory",
      timeZone: "UTC",
    }),
    time: localTime.toLocaleTimeString(locale, {
      hour: "numeric",
      minute: "2-digit",
      timeZone: "UTC",
    }),
  };
}

/** Returns the date, time and party size in the guest's language. */
export function listVisitDetails(
  { at, partySize, lang }: Reservation,
  timeZone: string,
): { label: string; value: string }[] {
  const labels = GUEST_MESSAGES[lang].reservationForm;
  const { date, time } = formatVisitTime(at, timeZone, lang);
  return [
    { label: labels.date, value: date },
    { label: labels.time, value: time },
    { label: labels.partySize, value: partySize.toLocaleString(lang) },
  ];
}

/** Returns the venue's answer in the guest's language, for a mail or a text message. */
export function composeAnswer(
  reservation: Reservation,
  venue: Pick<Venue, "name" | "timeZone">,
): AnswerText {
  const { name, message, status, lang, statusUrl } = reservation;
  const { reservationMail: mail, reservationStatus } = GUEST_MESSAGES[lang];
  const isAccepted = status === "accepted";
  const values = { name, venue: venue.name };
  const paragraphs = [
    formatMessage(mail.greeting, values),
    isAccepted ? mail.acceptedBody : mail.declinedBody,
    listVisitDetails(reservation, venue.timeZone)
      .map(({ label, value }) => `${label}: ${value}`)
      .join("\n"),
    message && `${formatMessage(reservationStatus.venueMessage, values)}:\n${message}`,
  ];
  return {
    subject: formatMessage(isAccepted ? mail.acceptedSubject : mail.declinedSubject, values),
    paragraphs: paragraphs.filter(Boolean),
    link: { label: isAccepted ? mail.statusLink : reservationStatus.title, url: statusUrl },
  };
}
