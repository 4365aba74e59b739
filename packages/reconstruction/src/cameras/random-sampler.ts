import { randomLcg } from "d3-random";

const RANDOM_SEED = 0.5;

export type RandomSampler = <Item>(items: Item[]) => Item;

/** Returns a function that picks a random element. It is seeded, so that a job is repeatable. */
export function createRandomSampler(): RandomSampler {
  const getRandom = randomLcg(RANDOM_SEED);
  return <Item>(items: Item[]): Item => items[Math.floor(getRandom() * items.length)]!;
}
