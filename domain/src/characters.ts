import {splitGraphemes} from 'unicode-segmenter/grapheme';

/** Characters as people see them, so that cutting a text never splits an emoji. */
export const charactersOf = (text: string): string[] => [
  ...splitGraphemes(text),
];
