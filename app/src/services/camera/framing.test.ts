import {PHOTO} from '@workout-partner/domain';
import fc from 'fast-check';
import {coverRect, grown, insetIn, savedFrame} from './framing';

const SEEDED = {seed: 3, numRuns: 500};
const edge = fc.integer({min: 48, max: 9000});
const picture = fc.record({width: edge, height: edge});

test('a 12 MP portrait is saved at 1200 by 1600, and a webcam keeps its height', () => {
  expect(savedFrame({width: 3024, height: 4032})).toEqual({
    width: 1200,
    height: 1600,
  });
  expect(savedFrame({width: 1280, height: 720})).toEqual({
    width: 540,
    height: 720,
  });
});

test('the saved frame is the largest 3:4 within both the picture and the limit', () => {
  fc.assert(
    fc.property(picture, size => {
      const {width, height} = savedFrame(size);
      const tallest = Math.min(size.height, PHOTO.maxEdge);
      expect(width * 4).toBe(height * 3);
      expect(Number.isInteger(width) && Number.isInteger(height)).toBe(true);
      expect(width <= size.width && height <= tallest).toBe(true);
      expect(width + 3 > size.width || height + 4 > tallest).toBe(true);
    }),
    SEEDED,
  );
});

test('a picture covers the frame centred and undistorted, losing only one pair of edges', () => {
  fc.assert(
    fc.property(picture, picture, (size, frame) => {
      const rect = coverRect(size, frame);
      expect(rect.width / rect.height).toBeCloseTo(size.width / size.height);
      expect(rect.x + rect.width / 2).toBeCloseTo(frame.width / 2);
      expect(rect.y + rect.height / 2).toBeCloseTo(frame.height / 2);
      expect(Math.max(rect.x, rect.y)).toBeCloseTo(0);
    }),
    SEEDED,
  );
});

test('the inset is 3:4, bordered, and within the top left quarter of any frame', () => {
  fc.assert(
    fc.property(picture, size => {
      const frame = savedFrame(size);
      const {rect, border} = insetIn(frame);
      const outer = grown(rect, border);
      expect(rect.width * 4).toBe(rect.height * 3);
      expect(rect.width).toBeGreaterThan(frame.width / 5);
      expect(Math.min(border, outer.x, outer.y)).toBeGreaterThanOrEqual(1);
      expect(outer.x + outer.width).toBeLessThan(frame.width / 2);
      expect(outer.y + outer.height).toBeLessThan(frame.height / 2);
    }),
    SEEDED,
  );
});
