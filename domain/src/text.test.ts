import fc from 'fast-check';
import {DUO_CODE_ALPHABET, keepDuoCodeCharacters, tidyDuoCode} from './duoCode';
import {textProblem} from './text';

const character = fc.constantFrom(
  'a',
  'é',
  'e\u0301',
  '字',
  'ش',
  '💪🏿',
  '🇳🇿',
  '👨‍👩‍👧‍👦',
  '👩🏽‍❤️‍💋‍👨🏿',
);

test('a name may have 30 characters as people count them, whatever surrounds it', () =>
  fc.assert(
    fc.property(
      fc.array(character, {minLength: 25, maxLength: 35}),
      characters => {
        expect(textProblem('displayName', ` ${characters.join('')}\n`)).toBe(
          characters.length > 30 ? 'Name can have at most 30 characters' : null,
        );
      },
    ),
    {seed: 30},
  ));

test.each([
  ['caption', '', null],
  ['message', '\u3000\u200b', 'Message is required'],
  ['forfeit', ' 🍕🍕 ', 'Forfeit needs at least 3 characters'],
  [
    'sport',
    `a${'\u0301'.repeat(5000)}`,
    'Sport can have at most 40 characters',
  ],
])('%s (%#)', (kind, text, problem) =>
  expect(textProblem(kind, text)).toBe(problem),
);

test('a code survives any case, spacing and hyphens', () =>
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(
          fc.constantFrom(...DUO_CODE_ALPHABET),
          fc.boolean(),
          fc.constantFrom('', ' ', '-', '–', '\u00a0', '\n'),
        ),
        {minLength: 6, maxLength: 6},
      ),
      parts => {
        const code = parts.map(([letter]) => letter).join('');
        const typed = parts
          .map(
            ([letter, lower, gap]) =>
              (lower ? letter.toLowerCase() : letter) + gap,
          )
          .join('');
        expect([tidyDuoCode(typed), keepDuoCodeCharacters(typed)]).toEqual([
          code,
          code,
        ]);
      },
    ),
    {seed: 6},
  ));

test('the join field drops look-alikes and takes full-width letters', () => {
  expect(keepDuoCodeCharacters('o0i1ａｂ２!cdefg')).toBe('AB2CDE');
});
