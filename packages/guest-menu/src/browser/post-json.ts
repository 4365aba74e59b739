/** Posts `body` without cookies. */
export function postJson(path: string, body: unknown, options: RequestInit): Promise<Response> {
  return fetch(path, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
    credentials: "omit",
    ...options,
  });
}
