import { VERIFICATION } from "@cloche/domain";

export interface MailSecrets {
  link: string | undefined;
  token: string | undefined;
  code: string | undefined;
}

/** Reads the link and the code from the text of a verification mail. */
export function parseMail(text: string): MailSecrets {
  const [link, token] = /^http\S+token=([\w-]+)/m.exec(text) ?? [];
  const code = new RegExp(`^\\d{${VERIFICATION.codeLength}}$`, "m").exec(text)?.[0];
  return { link, token, code };
}
