import { sessionApi } from "@cloche/domain";
import type { Accounts } from "@/domain/accounts/accounts.interface";
import type { ApiClient } from "@/domain/api/api-client.interface";

export function createServerAccounts(api: ApiClient): Accounts {
  return {
    async signInWithPassword(credentials) {
      const { data } = await api.send(sessionApi.signInWithPassword, { body: credentials });
      return data.token;
    },
    async getAccount(token) {
      const { data } = await api.send(sessionApi.getCurrentUser, {}, { token });
      return data;
    },
    async revokeToken(token, body) {
      await api.send(sessionApi.signOut, { body }, { token });
    },
  };
}
