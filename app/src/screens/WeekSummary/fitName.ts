import {charactersOf} from '@workout-partner/domain';

const FONT_SIZE = {min: 13, max: 20};
const ELLIPSIS = '…';

// SVG is XML in a browser, where one of these makes the whole picture fail to draw.
const UNDRAWABLE = /[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu;

/** An upper estimate, in font sizes: SVG text neither wraps nor reports its width before it is drawn. */
const characterWidth = (character: string): number => {
  const letter = character.normalize('NFD').charAt(0);
  if (/[ fijlrtI.,'!]/.test(letter)) {
    return 0.45;
  }
  if (/[MWmw@%…]/.test(letter)) {
    return 1.1;
  }
  return /[!-~]/.test(letter) && !character.includes('\u20e3') ? 0.75 : 1.3;
};

const widthOf = (characters: string[]): number =>
  characters.reduce((sum, character) => sum + characterWidth(character), 0);

/** A name on one line of at most `width`: smaller first, then cut short. */
export const fitName = (name: string, width: number) => {
  const characters = charactersOf(name.replace(UNDRAWABLE, ' ').trim());
  const fontSize = Math.min(width / widthOf(characters), FONT_SIZE.max);
  if (fontSize >= FONT_SIZE.min) {
    return {text: characters.join(''), fontSize};
  }
  while (widthOf([...characters, ELLIPSIS]) * FONT_SIZE.min > width) {
    characters.pop();
  }
  return {
    text: characters.join('').trimEnd() + ELLIPSIS,
    fontSize: FONT_SIZE.min,
  };
};
