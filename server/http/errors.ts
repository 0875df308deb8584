import {MAX_JSON_BYTES, Refusal} from '@workout-partner/domain';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';

// A full disk, a busy or unreachable database, or a lost race between nodes: worth repeating.
const PASSING_CODE =
  /^(E(NOSPC|DQUOT|MFILE|CONN\w+|PIPE|TIMEDOUT)|SQLITE_(FULL|BUSY|IOERR)\w*|(08|40|53|57)...|23505)$/;
// pg gives a dropped connection no code.
const PASSING_MESSAGE = /connection (terminated|error)|timeout exceeded/i;

export const invalidInput = (error: z.ZodError, source: string): Refusal => {
  const [issue] = error.issues;
  return new Refusal(
    'invalid',
    `${issue?.path.join('.') || source}: ${issue?.message}`,
  );
};

const asRefusal = (error: FastifyError): Refusal => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(
      'too_large',
      `The body can be at most ${MAX_JSON_BYTES / 1024} KB`,
    );
  }
  if (error.code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new Refusal(
      'invalid',
      'Send JSON as application/json, and a photo as multipart/form-data',
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid', error.message);
  }
  const passing =
    PASSING_CODE.test(error.code ?? '') || PASSING_MESSAGE.test(error.message);
  return new Refusal(passing ? 'try_again' : 'internal');
};

export const answerError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const {status, code, message} = asRefusal(error);
  if (status >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  reply.code(status).send({code, message});
};
