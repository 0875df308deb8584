import {seededRandom} from '../app/src/testing/virtualTime';

export const createDice = (seed: number) => {
  const random = seededRandom(seed);
  const between = (least: number, most: number) =>
    least + Math.floor(random() * (most - least + 1));
  return {
    random,
    between,
    chance: (probability: number) => random() < probability,
    pick: list => list[between(0, list.length - 1)],
  };
};
