import type {HttpAnswer, HttpRequest} from './device/transport.types';
import {errorCode, errorMessage, UNREACHABLE} from './errors';
import type {ApiError} from './errors';
import type {Ports} from './ports.types';

export type Answer<Data> =
  {data: Data; error?: undefined} | {data?: undefined; error: ApiError};

const STALL_MS = 20_000;

// A Wi-Fi portal or a proxy can answer with any status, so only the API's own JSON is believed.
const readAnswer = <Data>({status, body}: HttpAnswer): Answer<Data> => {
  const data = status === 204 ? null : JSON.parse(body);
  if (status >= 200 && status < 300) {
    return {data};
  }
  const code = errorCode(data);
  return {
    error: code ? {status, code, message: errorMessage(data)} : UNREACHABLE,
  };
};

/** One request, given up after 20 s without progress. Never rejects. */
export const callServer = async <Data>(
  {transport, after}: Pick<Ports, 'transport' | 'after'>,
  request: HttpRequest,
): Promise<Answer<Data>> => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let cancelDeadline = after(STALL_MS, abort);
  request.signal?.addEventListener('abort', abort);
  try {
    return readAnswer(
      await transport({
        ...request,
        signal: controller.signal,
        onProgress(fraction) {
          cancelDeadline();
          cancelDeadline = after(STALL_MS, abort);
          request.onProgress?.(fraction);
        },
      }),
    );
  } catch {
    return {error: UNREACHABLE};
  } finally {
    cancelDeadline();
  }
};
