import type { TokenStore } from "@/domain/device/token-store.interface";

export class FakeTokenStore implements TokenStore {
  constructor(private token: string | null = null) {}

  getToken(): Promise<string | null> {
    return Promise.resolve(this.token);
  }

  setToken(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}
