import {PHOTO} from '@workout-partner/domain';

/** Best first. Below the last, a photo looks worse than a larger upload feels. */
export const QUALITIES = [82, 75, 68, 60, 52, 44, 36, 28];

/** The best quality that meets the target size, or the lowest when none does. A calm scene costs one encoding. */
export const compress = async <Encoded extends {byteLength: number}>(
  encode: (quality: number) => Promise<Encoded>,
): Promise<Encoded> => {
  let fitting: Encoded | undefined;
  let untried = QUALITIES;
  let index = 0;
  for (;;) {
    const encoded = await encode(untried[index]!);
    if (encoded.byteLength <= PHOTO.targetBytes) {
      fitting = encoded;
      untried = untried.slice(0, index);
    } else {
      untried = untried.slice(index + 1);
    }
    if (untried.length === 0) {
      return fitting ?? encoded;
    }
    index = Math.floor(untried.length / 2);
  }
};
