/** An outside service failed, and the same request can succeed later. Answered with 503. */
export class ServiceUnavailableError extends Error {
  constructor(serviceName: string, cause: unknown) {
    super(`${serviceName} is unavailable`, { cause });
  }
}
