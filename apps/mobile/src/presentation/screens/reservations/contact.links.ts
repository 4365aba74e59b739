import { type Reservation, toDialableNumber, type Venue } from "@cloche/domain";
import { composeAnswer } from "@cloche/guest-menu/reservation-text";
import { Alert, Linking, Platform } from "react-native";

/** A tablet may have no app for calls, text messages or mail. */
async function openContactUrl(url: string, contact: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    Alert.alert("This device has no app for that", `Reach the guest at ${contact}.`);
  }
}

export function callGuest({ contact }: Reservation): Promise<void> {
  return openContactUrl(`tel:${toDialableNumber(contact)}`, contact);
}

export function mailGuest({ contact }: Reservation): Promise<void> {
  return openContactUrl(encodeURI(`mailto:${contact}`), contact);
}

/** Opens a text message, filled with the answer in the guest's language if there is one. */
export function textGuest(reservation: Reservation, venue: Venue): Promise<void> {
  const { contact, status } = reservation;
  const url = `sms:${toDialableNumber(contact)}`;
  if (status !== "accepted" && status !== "declined") return openContactUrl(url, contact);

  const { paragraphs, link } = composeAnswer(reservation, venue);
  const body = [...paragraphs, venue.name, `${link.label}: ${link.url}`].join("\n");
  const separator = Platform.OS === "ios" ? "&" : "?";
  return openContactUrl(`${url}${separator}body=${encodeURIComponent(body)}`, contact);
}
