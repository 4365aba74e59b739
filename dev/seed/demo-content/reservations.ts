import type { NewReservationRow } from "@cloche/server";

interface DemoReservation extends Omit<NewReservationRow, "venueId" | "token" | "at"> {
  /** Days from the day of seeding. */
  dayOffset: number;
  time: string;
  tableLabel?: string;
}

// Germany reserves these phone numbers for fiction.
// prettier-ignore
export const DEMO_RESERVATIONS: DemoReservation[] = [
  { status: "new", dayOffset: 1, time: "19:30", partySize: 4, name: "Lena Hoffmann", contact: "+49 30 23125 401", lang: "de", note: "Gerne am Fenster. Wir bringen einen Kinderwagen mit." },
  { status: "new", dayOffset: 1, time: "20:00", partySize: 2, name: "Tom Whitaker", contact: "tom@example.com", lang: "en", tableLabel: "4" },
  { status: "new", dayOffset: 6, time: "18:30", partySize: 12, name: "Priya Raman", contact: "priya@example.com", lang: "en", note: "A birthday. Two of us are vegan." },
  { status: "accepted", dayOffset: 0, time: "19:00", partySize: 6, name: "Camille Roux", contact: "camille@example.com", lang: "fr" },
  { status: "accepted", dayOffset: 0, time: "20:30", partySize: 2, name: "Jonas Becker", contact: "+49 30 23125 402", lang: "de" },
  { status: "accepted", dayOffset: 1, time: "13:00", partySize: 3, name: "佐藤 美咲", contact: "misaki@example.com", lang: "ja" },
  { status: "accepted", dayOffset: 1, time: "19:00", partySize: 8, name: "Marta Ortega", contact: "marta@example.com", lang: "es", note: "Una persona es celíaca." },
  { status: "declined", dayOffset: 2, time: "20:00", partySize: 24, name: "Sam Okafor", contact: "sam@example.com", lang: "en", message: "We're full at 20:00, but could seat you at 17:30." },
  { status: "cancelled", dayOffset: 3, time: "12:30", partySize: 2, name: "Nora Lindqvist", contact: "nora@example.com", lang: "sv" },
  { status: "accepted", dayOffset: -2, time: "19:30", partySize: 5, name: "Emre Yıldız", contact: "+49 30 23125 403", lang: "tr" },
  { status: "accepted", dayOffset: -3, time: "18:00", partySize: 2, name: "Alice Moreau", contact: "alice@example.com", lang: "fr" },
];
