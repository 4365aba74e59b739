import { type AuthPurpose, VERIFICATION, type VerificationLink } from "@cloche/domain";
import { DELETION_PATHS } from "../accounts/deletion.page";
import type { MailContent } from "../mail/mail.template";

const TEXTS_BY_PURPOSE: Record<AuthPurpose, { subject: string; label: string }> = {
  sign_in: { subject: "Sign in to Cloche", label: "Sign in" },
  sign_up: { subject: "Confirm your e-mail address for Cloche", label: "Confirm my address" },
  reset_password: { subject: "Reset your Cloche password", label: "Choose a new password" },
};

const IGNORE_NOTE = "If you didn't ask for this, ignore this e-mail: nothing changes.";
const EXPIRY_NOTE = `This works once, for ${VERIFICATION.lifetimeMinutes} minutes. Don't share it with anyone. ${IGNORE_NOTE}`;
const EXISTING_ACCOUNT_NOTE =
  "This address already has a Cloche account. If you continue, you keep its venues, and the password you choose replaces the old one.";

export function createAuthMail(
  to: string,
  publicUrl: string,
  { purpose, token, code, hasAccount }: VerificationLink & { code: string; hasAccount: boolean },
): MailContent {
  const { subject, label } = TEXTS_BY_PURPOSE[purpose];
  return {
    to,
    subject,
    blocks: [
      ...(purpose === "sign_up" && hasAccount ? [EXISTING_ACCOUNT_NOTE] : []),
      "Type this code into the Cloche app:",
      { code },
      "Or open this link on your phone.",
      { label, url: `${publicUrl}${VERIFICATION.linkPath}?purpose=${purpose}&token=${token}` },
      EXPIRY_NOTE,
    ],
  };
}

export function createDeletionMail(to: string, publicUrl: string, token: string): MailContent {
  return {
    to,
    subject: "Delete your Cloche account",
    blocks: [
      "This link shows what will be deleted, and asks you to confirm.",
      { label: "Review and delete", url: `${publicUrl}${DELETION_PATHS.confirm}?token=${token}` },
      EXPIRY_NOTE,
    ],
  };
}

export function createNoAccountMail(to: string): MailContent {
  return {
    to,
    subject: "No Cloche account has this address",
    blocks: [
      "You asked for a link to your Cloche account, but this address has none. You may have signed up with another address.",
      IGNORE_NOTE,
    ],
  };
}
