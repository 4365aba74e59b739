import { AppStoreServerAPIClient, type Environment } from "@apple/app-store-server-library";

const REQUEST_TIMEOUT_MS = 8000;

export interface AppStoreCredentials {
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The PEM text of an In-App Purchase key. */
  privateKey: string;
}

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient["makeFetchRequest"]>>;

/** Apple's client, with the explicit address and the timeout that it has no options for. */
export class AppStoreClient extends AppStoreServerAPIClient {
  readonly #apiUrl: string;

  constructor(
    { privateKey, keyId, issuerId, bundleId }: AppStoreCredentials,
    environment: Environment,
    apiUrl: string,
  ) {
    super(privateKey, keyId, issuerId, bundleId, environment);
    this.#apiUrl = apiUrl;
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<LibraryResponse> {
    const response = await fetch(`${this.#apiUrl}${path}?${query.toString()}`, {
      method,
      headers,
      body: body?.toString(),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // The library declares node-fetch's `Response`, and reads only `ok`, `status` and `json`.
    return response as unknown as LibraryResponse;
  }
}
