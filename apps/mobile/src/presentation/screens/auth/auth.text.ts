import type { AuthPurpose } from "@cloche/domain";

interface PurposeTexts {
  title: string;
  /** Above the e-mail field. */
  requestMessage: string;
  /** On the screen that the mailed link opens. */
  linkMessage: string;
  submitLabel: string;
}

export const TEXTS_BY_PURPOSE: Record<AuthPurpose, PurposeTexts> = {
  sign_in: {
    title: "Sign in by e-mail",
    requestMessage: "We'll e-mail you a link and a code. You need no password.",
    linkMessage: "Continue only if you asked for this link yourself.",
    submitLabel: "Sign in",
  },
  sign_up: {
    title: "Create your account",
    requestMessage:
      "We'll e-mail you a code to confirm your address. If you were invited to a team, use the address that got the invitation.",
    linkMessage: "Add your name and choose a password.",
    submitLabel: "Create account",
  },
  reset_password: {
    title: "Reset your password",
    requestMessage: "We'll e-mail you a link and a code to choose a new one.",
    linkMessage: "Choose a new password. Your other phones will be signed out.",
    submitLabel: "Set password",
  },
};
