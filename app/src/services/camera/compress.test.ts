import {PHOTO} from '@workout-partner/domain';
import fc from 'fast-check';
import {compress, QUALITIES} from './compress';

const sizes = fc
  .array(fc.integer({min: 1, max: 2 * PHOTO.targetBytes}), {
    minLength: QUALITIES.length,
    maxLength: QUALITIES.length,
  })
  .chain(bytes =>
    fc
      .integer({min: 1, max: 20})
      .map(busy => bytes.map(size => (size * busy) / 4).sort((a, b) => b - a)),
  );

test('it finds the best quality that fits, or else the lowest, in at most four encodings', async () => {
  await fc.assert(
    fc.asyncProperty(sizes, async bytes => {
      const encode = jest.fn(async (quality: number) => ({
        quality,
        byteLength: bytes[QUALITIES.indexOf(quality)],
      }));
      const best = QUALITIES.find(
        (_, index) => bytes[index] <= PHOTO.targetBytes,
      );
      expect((await compress(encode)).quality).toBe(best ?? QUALITIES.at(-1));
      expect(encode.mock.calls.length).toBeLessThanOrEqual(
        best === QUALITIES[0] ? 1 : 4,
      );
    }),
    {seed: 3, numRuns: 500},
  );
});
