import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "@/domain/device/token-store.interface";

const TOKEN_KEY = "cloche.sessionToken";

/** Requests may finish while the phone is locked, and a backup must not copy the token. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
