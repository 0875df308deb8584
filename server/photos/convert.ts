import {PHOTO, Refusal} from '@workout-partner/domain';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type {CleanPhoto} from './clean';
import {brokenPhoto, checkPixelLimit} from './format';
import type {PhotoFormat} from './format';

// Each conversion holds one of libuv's four threads, and file writes need the others.
const AT_ONCE = 2;
const MAX_HELD_BYTES = 384 * 1024 * 1024;
const TIMEOUT_SECONDS = 20;
const QUALITY = 82;

sharp.cache(false);
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpeg',
    'VipsForeignLoadPng',
    'VipsForeignLoadWebp',
  ],
});

const inTurn = pLimit(AT_ONCE);
let heldBytes = 0;

const convert = async (bytes: Buffer): Promise<CleanPhoto> => {
  const image = sharp(bytes, {autoOrient: true, limitInputPixels: false});
  const {width, height, space} = await image.metadata();
  checkPixelLimit(width, height);
  if (space === 'rgb16') {
    // Otherwise sharp moves a 16-bit picture with a profile into Display P3, and saves that as sRGB.
    image.pipelineColourspace('srgb');
  }
  const {data, info} = await image
    .resize(PHOTO.maxEdge, PHOTO.maxEdge, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: QUALITY})
    .timeout({seconds: TIMEOUT_SECONDS})
    .toBuffer({resolveWithObject: true});
  return {jpeg: data, width: info.width, height: info.height};
};

/** Decodes and encodes again as an upright sRGB JPEG, which drops all metadata. */
export const convertPhoto = async (
  bytes: Buffer,
  format: PhotoFormat,
): Promise<CleanPhoto> => {
  if (heldBytes + bytes.length > MAX_HELD_BYTES) {
    throw new Refusal('try_again');
  }
  heldBytes += bytes.length;
  try {
    return await inTurn(convert, bytes);
  } catch (error) {
    if (error instanceof Refusal) {
      throw error;
    }
    // A timeout says that the server is overloaded, not that the photo is bad.
    throw /\btimeout: /.test(String(error))
      ? new Refusal('try_again', undefined, {cause: error})
      : brokenPhoto(format, error);
  } finally {
    heldBytes -= bytes.length;
  }
};
