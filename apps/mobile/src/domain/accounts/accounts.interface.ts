import type { Credentials, EndpointResponse, sessionApi } from "@cloche/domain";

export type Account = EndpointResponse<typeof sessionApi.getCurrentUser>;

/** Every method rejects with a `RequestError`. */
export interface Accounts {
  /** Resolves with a session token. */
  signInWithPassword(credentials: Credentials): Promise<string>;
  /** `token` defaults to the stored session token. */
  getAccount(token?: string): Promise<Account>;
  revokeToken(token: string, options: { everywhere: boolean }): Promise<void>;
}
