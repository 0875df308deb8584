/** A to Z and 2 to 9, without the look-alikes O, I, 0 and 1. */
export const DUO_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const DUO_CODE_LENGTH = 6;

/** Undoes what typing and pasting add: lower case, full-width letters, spaces and hyphens. */
export const tidyDuoCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u200b-\u200f\u2010-\u2015-]/g, '');

/** What the join field keeps of what was typed or pasted. */
export const keepDuoCodeCharacters = (typed: string): string =>
  [...tidyDuoCode(typed)]
    .filter(character => DUO_CODE_ALPHABET.includes(character))
    .slice(0, DUO_CODE_LENGTH)
    .join('');

export const isDuoCode = (code: string): boolean =>
  code.length === DUO_CODE_LENGTH && keepDuoCodeCharacters(code) === code;
