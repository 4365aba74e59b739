/**
 * Redux Toolkit does not clear the timeout of a cancelled `condition`, which keeps Jest's worker
 * alive, and a chart's timeouts crash Jest if they fire after the last test. Testing Library would
 * mistake a `jest.spyOn` of `setTimeout` for fake timers.
 */
export function clearTimeoutsAfterAll() {
  const { setTimeout } = globalThis;
  const timeouts = [];
  beforeAll(() => {
    globalThis.setTimeout = (...parameters) => {
      timeouts.push(setTimeout(...parameters));
      return timeouts.at(-1);
    };
  });
  afterAll(() => {
    globalThis.setTimeout = setTimeout;
    for (const timeout of timeouts) clearTimeout(timeout);
  });
}
