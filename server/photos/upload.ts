import {once} from 'node:events';
import type {Readable} from 'node:stream';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {MAX_JSON_BYTES, PHOTO, Refusal} from '@workout-partner/domain';
import type {FastifyError, FastifyRequest} from 'fastify';
import pLimit from 'p-limit';
import type {Context} from '../context';
import {turnsByKey} from '../http/turns';
import {cleanPhoto} from './clean';
import {uploadMemory} from './uploadMemory';
import type {Hold} from './uploadMemory';

export const MULTIPART_LIMITS = {
  fileSize: PHOTO.maxUploadBytes,
  fieldSize: MAX_JSON_BYTES,
  files: 2,
  parts: 4,
};

interface Upload {
  /** The `session` field: JSON text, or its value when the part was labelled as JSON. */
  session: unknown;
  bytes: Buffer;
}

export interface StoredPhoto {
  photoKey: string;
  photoWidth: number;
  photoHeight: number;
}

// What a phone sends is always small.
const SMALL_BYTES = 2 ** 20;
const withinMemory = uploadMemory({
  smallBytes: SMALL_BYTES,
  sharedBytes: 64 * 2 ** 20,
  atOnce: 4,
});
// Room for the attempts that a phone gave up on, which stay open here until they time out.
const inUsersTurn = turnsByKey(16);

const oneAtATime = pLimit(1);

/** Large uploads share one read in each turn of the event loop, so that a burst of them cannot fill it. */
const paced =
  (hold: Hold): Hold =>
  async bytes => {
    await oneAtATime(() => nextTurn());
    await hold(bytes);
  };

const readFile = async (file: Readable, hold: Hold): Promise<Buffer> => {
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    chunks.push(chunk);
    await hold(chunk.length);
  }
  return Buffer.concat(chunks);
};

const overLimit = async (file: Readable): Promise<never> => {
  await once(file, 'limit');
  throw new Refusal('photo_too_large');
};

const readParts = async (
  request: FastifyRequest,
  hold: Hold,
): Promise<Partial<Upload>> => {
  const upload: Partial<Upload> = {};
  for await (const part of request.parts()) {
    const value =
      part.type === 'file'
        ? await Promise.race([readFile(part.file, hold), overLimit(part.file)])
        : part.value;
    if (part.fieldname === 'session') {
      upload.session = Buffer.isBuffer(value) ? value.toString() : value;
    } else if (part.fieldname === 'photo' && Buffer.isBuffer(value)) {
      upload.bytes = value;
    }
  }
  return upload;
};

const readUpload = async (
  request: FastifyRequest,
  hold: Hold,
): Promise<Upload> => {
  if (request.raw.destroyed) {
    throw new Refusal('invalid', 'The upload was cut off');
  }
  const {session, bytes} = await readParts(request, hold).catch(
    (error: FastifyError) => {
      throw error instanceof Refusal
        ? error
        : new Refusal('invalid', `The form cannot be read: ${error.message}`);
    },
  );
  if (!bytes) {
    throw new Refusal('invalid', 'photo: a file is required');
  }
  return {session, bytes};
};

/** Reads a multipart request and hands it to `handle`, when there is memory for it. */
export const receiveUpload = <Result>(
  request: FastifyRequest,
  handle: (upload: Upload) => Promise<Result>,
): Promise<Result> => {
  if (!request.isMultipart()) {
    throw new Refusal('invalid', 'Send the photo as multipart/form-data');
  }
  const declared = Number(request.headers['content-length']);
  if (declared > PHOTO.maxUploadBytes + MAX_JSON_BYTES) {
    throw new Refusal('photo_too_large');
  }
  return inUsersTurn(request.caller.userId, () =>
    withinMemory(async hold =>
      handle(
        await readUpload(request, declared > SMALL_BYTES ? paced(hold) : hold),
      ),
    ),
  );
};

/** Stores a clean copy of the photo, then lets `record` write the row that points to it. */
export const keepPhoto = async <Result>(
  {photos}: Context,
  bytes: Buffer,
  record: (photo: StoredPhoto) => Promise<Result>,
): Promise<Result> => {
  const {jpeg, width, height} = await cleanPhoto(bytes);
  const photoKey = await photos.save(jpeg);
  try {
    return await record({photoKey, photoWidth: width, photoHeight: height});
  } catch (error) {
    // After any other failure the commit may have landed, so the file is left for the sweep to judge.
    if (error instanceof Refusal) {
      await photos.remove([photoKey]);
    }
    throw error;
  }
};
