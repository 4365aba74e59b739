/** The source of the current time for every rule, so that tests can set it. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: (): Date => new Date() };
