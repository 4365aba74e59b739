import QRCode from "qrcode";
import { DEMO_VENUE_SLUG, TEST_EMAILS, TEST_PASSWORD } from "../test-logins";

export async function printInstructions(publicUrl: string, startsExpo: boolean): Promise<void> {
  const menuUrl = `${publicUrl}/m/${DEMO_VENUE_SLUG}`;
  const lines = [
    `\nDemo menu: ${menuUrl}\n`,
    await QRCode.toString(menuUrl, { type: "terminal", small: true }),
    `Test logins: ${TEST_EMAILS.owner} with ${TEST_PASSWORD}; all are in dev/test-logins.ts`,
  ];
  if (startsExpo) {
    lines.push(
      "\nAndroid:  install Expo Go for SDK 57 from https://expo.dev/go, and scan Expo's QR code below.",
      "iPhone:   install a development build (docs/mobile-builds.md); the App Store's Expo Go is too old.",
      `No phone: open ${menuUrl} in a browser.`,
    );
  }
  console.log(`${lines.join("\n")}\n`);
}
