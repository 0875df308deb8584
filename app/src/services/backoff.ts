const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** Doubles with each failure. The jitter keeps phones from all returning at once after a server restart. */
export const backoffMs = (failures: number, random: () => number): number =>
  Math.min(FIRST_MS * 2 ** (failures - 1), LONGEST_MS) * (0.5 + random() / 2);
