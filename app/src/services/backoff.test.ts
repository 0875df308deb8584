import {backoffMs} from './backoff';

test.each([
  [1, 500, 1000],
  [3, 2000, 4000],
  [5000, 15_000, 30_000],
])(
  'after %i failures, chance picks a pause from %i to %i ms',
  (failures, least, most) => {
    expect([0, 1].map(chance => backoffMs(failures, () => chance))).toEqual([
      least,
      most,
    ]);
  },
);
