import {partingWording} from './partingWording';
import type {Parting} from './partingWording';

const PARTINGS: Parting[] = ['leave', 'signOut', 'delete'];

const warnedBy = (
  warning: RegExp,
  circumstances: {paying?: boolean; unsent?: number},
) =>
  PARTINGS.filter(parting =>
    warning.test(
      partingWording(parting, {
        partnerName: 'Sam',
        paying: false,
        unsent: 0,
        ...circumstances,
      }).message,
    ),
  );

test('only a payer who leaves or deletes is told that billing continues', () => {
  expect(warnedBy(/keeps billing/, {paying: true})).toEqual([
    'leave',
    'delete',
  ]);
  expect(warnedBy(/keeps billing/, {})).toEqual([]);
});

test('every way out counts the unsent items, when there are any', () => {
  expect(warnedBy(/2 unsent items/, {unsent: 2})).toEqual(PARTINGS);
  expect(warnedBy(/unsent/, {})).toEqual([]);
});
