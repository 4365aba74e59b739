import type {
  Credentials,
  EndpointResponse,
  Invitation,
  sessionApi,
  VerificationProof,
  VerificationRequest,
} from "@cloche/domain";

export type Account = EndpointResponse<typeof sessionApi.getCurrentUser>;

/** Every method rejects with a `RequestError`. */
export interface Accounts {
  /** Resolves with a session token. */
  signInWithPassword(credentials: Credentials): Promise<string>;
  requestVerification(request: VerificationRequest): Promise<void>;
  /** Resolves with a session token. */
  signInWithProof(proof: VerificationProof): Promise<string>;
  /** `token` defaults to the stored session token. */
  getAccount(token?: string): Promise<Account>;
  listInvitations(): Promise<Invitation[]>;
  revokeToken(token: string, options: { everywhere: boolean }): Promise<void>;
}
