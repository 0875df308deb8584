import {countGraphemes} from 'unicode-segmenter/grapheme';

export const TEXT_RULES = {
  displayName: {label: 'Name', min: 1, max: 30},
  sport: {label: 'Sport', min: 1, max: 40},
  caption: {label: 'Caption', min: 0, max: 140},
  message: {label: 'Message', min: 1, max: 500},
  forfeit: {label: 'Forfeit', min: 3, max: 120},
  reward: {label: 'Reward', min: 3, max: 120},
  placeLabel: {label: 'Place name', min: 1, max: 40},
} as const;
export type TextKind = keyof typeof TEXT_RULES;

// The longest emoji has 15 UTF-16 units; without a cap, stacked accents make one character of any size.
const MAX_UNITS_PER_CHARACTER = 16;
const VISIBLE = /[^\s\u00ad\u200b-\u200f\u2060\u2800\u3164]/;

/** Length as people see it: an emoji, or a letter with its accents, is one character. */
export const textLength = (text: string): number => countGraphemes(text.trim());

/** Why `text` cannot be saved, in words for the member, or null when it can. */
export const textProblem = (kind: TextKind, text: string): string | null => {
  const {label, min, max} = TEXT_RULES[kind];
  const tooLong = `${label} can have at most ${max} characters`;
  if (text.includes('\0')) {
    return `${label} cannot contain a NUL character`;
  }
  if (min > 0 && !VISIBLE.test(text)) {
    return `${label} is required`;
  }
  if (text.trim().length > max * MAX_UNITS_PER_CHARACTER) {
    return tooLong;
  }
  const length = textLength(text);
  if (length < min) {
    return `${label} needs at least ${min} characters`;
  }
  return length > max ? tooLong : null;
};
