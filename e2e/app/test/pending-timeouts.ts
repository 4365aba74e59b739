/**
 * Call in each suite that renders a chart: its timeouts crash Jest if they fire after the last
 * test. Testing Library would mistake a `jest.spyOn` of `setTimeout` for fake timers.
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
