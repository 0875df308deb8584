import {once} from 'node:events';
import {MAX_JSON_BYTES, PHOTO, Refusal} from '@workout-partner/domain';
import type {FastifyError, FastifyRequest} from 'fastify';
import pLimit from 'p-limit';
import type {LimitFunction} from 'p-limit';
import type {Context} from '../context';
import {cleanPhoto} from './clean';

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

// An upload is not read until its turn, which bounds memory. What a phone sends is never large.
const LARGE_BYTES = 1024 * 1024;
const largeUploads = pLimit(6);
const UPLOADS_PER_USER = 2;
const uploadsByUser = new Map<string, {turn: LimitFunction; count: number}>();

const inUsersTurn = async <Result>(
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> => {
  const uploads = uploadsByUser.get(userId) ?? {
    turn: pLimit(UPLOADS_PER_USER),
    count: 0,
  };
  uploadsByUser.set(userId, uploads);
  uploads.count += 1;
  try {
    return await uploads.turn(work);
  } finally {
    uploads.count -= 1;
    if (uploads.count === 0) {
      uploadsByUser.delete(userId);
    }
  }
};

const readParts = async (request: FastifyRequest): Promise<Partial<Upload>> => {
  const upload: Partial<Upload> = {};
  for await (const part of request.parts()) {
    const overLimit = async (file: NodeJS.EventEmitter) => {
      await once(file, 'limit');
      throw new Refusal('photo_too_large');
    };
    const value =
      part.type === 'file'
        ? await Promise.race([part.toBuffer(), overLimit(part.file)])
        : part.value;
    if (part.fieldname === 'session') {
      upload.session = Buffer.isBuffer(value) ? value.toString() : value;
    } else if (part.fieldname === 'photo' && Buffer.isBuffer(value)) {
      upload.bytes = value;
    }
  }
  return upload;
};

const readUpload = async (request: FastifyRequest): Promise<Upload> => {
  if (request.raw.destroyed) {
    throw new Refusal('invalid', 'The upload was cut off');
  }
  const {session, bytes} = await readParts(request).catch(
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
  const work = async () => handle(await readUpload(request));
  return inUsersTurn(
    request.caller.userId,
    declared <= LARGE_BYTES ? work : () => largeUploads(work),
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
