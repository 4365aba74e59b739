import type { Credentials, Invitation, VerificationRequest } from "@cloche/domain";
import type { Account, Accounts } from "@/domain/accounts/accounts.interface";
import { RequestError } from "@/domain/api/request.error";

export const FAKE_TOKEN = "fake-session-token";

/** Accepts any known e-mail address with any password, code or link, and returns a fixed token. */
export class FakeAccounts implements Accounts {
  private signedInAccount: Account | undefined;
  private requestedEmail = "";

  constructor(private readonly accounts: Account[]) {}

  signInWithPassword({ email }: Credentials): Promise<string> {
    this.signedInAccount = this.accounts.find(({ user }) => user.email === email);
    if (this.signedInAccount) return Promise.resolve(FAKE_TOKEN);
    const message = `No account has the e-mail address ${email}`;
    return Promise.reject(new RequestError({ code: "invalid_credentials", status: 401, message }));
  }

  requestVerification({ email }: VerificationRequest): Promise<void> {
    this.requestedEmail = email;
    return Promise.resolve();
  }

  signInWithProof(): Promise<string> {
    return this.signInWithPassword({ email: this.requestedEmail, password: "" });
  }

  listInvitations(): Promise<Invitation[]> {
    return Promise.resolve([]);
  }

  getAccount(): Promise<Account> {
    if (this.signedInAccount) return Promise.resolve(this.signedInAccount);
    const message = "No account is signed in";
    return Promise.reject(new RequestError({ code: "unauthenticated", status: 401, message }));
  }

  revokeToken(): Promise<void> {
    this.signedInAccount = undefined;
    return Promise.resolve();
  }
}
