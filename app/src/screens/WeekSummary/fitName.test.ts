import {fitName} from './fitName';

const WIDTH = 150;

test('a short name is drawn whole, and a longer one smaller', () => {
  const [short, longer] = [
    fitName('Sam', WIDTH),
    fitName('Maria Antonietta', WIDTH),
  ];
  expect([short.text, longer.text]).toEqual(['Sam', 'Maria Antonietta']);
  expect(longer.fontSize).toBeLessThan(short.fontSize);
});

test.each(['W', '漢', '👩‍👩‍👧', '🇫🇷'])(
  'thirty of %s are cut between characters, to fit',
  character => {
    const {text, fontSize} = fitName(character.repeat(30), WIDTH);
    const kept = text.split(character).length - 1;
    expect(text).toBe(`${character.repeat(kept)}…`);
    expect(kept).toBeGreaterThan(5);
    expect((kept + 1) * fontSize).toBeLessThanOrEqual(WIDTH);
  },
);

test('markup stays as typed', () => {
  expect(fitName('<b>&amp;', WIDTH).text).toBe('<b>&amp;');
});

test('what XML cannot hold becomes a space', () => {
  expect(fitName('A\u0001\nB\ud83dC\uffff', WIDTH).text).toBe('A B C');
});
