import type {RefusalCode} from '@workout-partner/domain';

export interface ApiError {
  /** 0 when the server gave no answer. */
  status: number;
  code: RefusalCode | 'unreachable';
  message: string;
}

export const UNREACHABLE: ApiError = {
  status: 0,
  code: 'unreachable',
  message: 'This needs a connection. Try again when you are online',
};

const textIn = (value: unknown, field: string): string | undefined => {
  const text = (value as Record<string, unknown> | null | undefined)?.[field];
  return typeof text === 'string' ? text : undefined;
};

export const errorCode = (error: unknown) =>
  textIn(error, 'code') as ApiError['code'] | undefined;

export const errorMessage = (error: unknown): string =>
  textIn(error, 'message') || 'Something went wrong. Try again';

/** The server has judged the request, so sending it again would change nothing. */
export const isRefusedByRule = ({status}: ApiError): boolean =>
  status >= 400 && status < 500 && ![401, 408, 429].includes(status);
