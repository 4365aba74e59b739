import type { TestVenueOptions } from "../../../dev/testing/control.api";
import { createTestVenue as createVenueOnServer } from "../../../dev/testing/start-test-server";

export { controlApi } from "../../../dev/testing/control.api";

export function getServerUrl() {
  return String(process.env.TEST_SERVER_URL);
}

/** Creates an empty venue, Premium by default, that one test has to itself. */
export function createTestVenue(options?: TestVenueOptions) {
  return createVenueOnServer(getServerUrl(), options);
}
