import { invitationApi, sessionApi, verificationApi } from "@cloche/domain";
import type { Accounts } from "@/domain/accounts/accounts.interface";
import type { ApiClient } from "@/domain/api/api-client.interface";

export function createServerAccounts(api: ApiClient): Accounts {
  return {
    async signInWithPassword(credentials) {
      const { data } = await api.sendRequest(sessionApi.signInWithPassword, { body: credentials });
      return data.token;
    },
    async requestVerification(request) {
      await api.sendRequest(verificationApi.requestVerification, { body: request });
    },
    async signInWithProof(proof) {
      const { data } = await api.sendRequest(verificationApi.verifyEmail, { body: proof });
      return data.token;
    },
    async getAccount(token) {
      const { data } = await api.sendRequest(sessionApi.getCurrentUser, {}, { token });
      return data;
    },
    async listInvitations() {
      const { data } = await api.sendRequest(invitationApi.listInvitations, {});
      return data.invitations;
    },
    async revokeToken(token, body) {
      await api.sendRequest(sessionApi.signOut, { body }, { token });
    },
  };
}
