import {PHOTO, Refusal} from '@workout-partner/domain';

export type PhotoFormat = 'JPEG' | 'PNG' | 'WebP';

const ACCEPTED: [PhotoFormat, RegExp][] = [
  ['JPEG', /^\xff\xd8\xff/],
  ['PNG', /^\x89PNG\r\n/],
  ['WebP', /^RIFF.{4}WEBP/s],
];

// Recognised only so that the refusal can name them.
const REFUSED: [string, RegExp][] = [
  ['AVIF', /^.{4}ftypavi[fs]/s],
  ['HEIC', /^.{4}ftyp(he[iv][cxms]|m[is]f1)/s],
  ['GIF', /^GIF8[79]a/],
  ['TIFF', /^(II\*\0|MM\0\*)/],
  ['SVG', /<svg[\s>]/],
];

const HEAD_BYTES = 512;

/** Goes by the file's first bytes: its name and declared type are the sender's word only. */
export const acceptedFormat = (bytes: Buffer): PhotoFormat => {
  if (bytes.length === 0) {
    throw new Refusal('not_a_photo', 'The file is empty');
  }
  const head = bytes.toString('latin1', 0, HEAD_BYTES);
  const accepted = ACCEPTED.find(([, signature]) => signature.test(head));
  if (accepted) {
    return accepted[0];
  }
  const refused = REFUSED.find(([, signature]) => signature.test(head));
  throw new Refusal(
    'not_a_photo',
    refused && `${refused[0]} is not accepted: send a JPEG, PNG or WebP photo`,
  );
};

export const checkPixelLimit = (width: number, height: number): void => {
  if (width * height > PHOTO.maxUploadPixels) {
    throw new Refusal('photo_too_large');
  }
};

export const brokenPhoto = (format: PhotoFormat, cause?: unknown): Refusal =>
  new Refusal('not_a_photo', `The ${format} file is cut off or damaged`, {
    cause,
  });

const PNG_END = Buffer.from('0000000049454e44ae426082', 'hex');

/** The decoder stops at the last row of pixels, so it misses a cut in what follows. */
export const checkPngEnds = (bytes: Buffer): void => {
  if (bytes.lastIndexOf(PNG_END) === -1) {
    throw brokenPhoto('PNG');
  }
};
