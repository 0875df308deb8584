import {createApi} from '@reduxjs/toolkit/query/react';
import type {BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {UserServices} from '../core/userServices';
import type {HttpRequest} from './device/transport.types';
import {UNREACHABLE} from './errors';
import type {ApiError} from './errors';

export interface ApiExtra {
  user(): UserServices | null;
}

interface ApiRequest extends HttpRequest {
  /** Home and the feed are brought up to date before the call resolves. */
  changesHome?: boolean;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  {changesHome, ...request},
  {extra, signal},
) => {
  const user = (extra as ApiExtra).user();
  if (!user) {
    return {error: UNREACHABLE};
  }
  const answer = await user.request({...request, signal});
  // A conflict means that this phone was behind.
  if (changesHome && (!answer.error || answer.error.status === 409)) {
    await user.refresh();
  }
  return answer.error ? {error: answer.error} : {data: answer.data};
};

export const API_TAGS = [
  'Week',
  'Trophies',
  'Places',
  'PastDuos',
  'PastFeed',
] as const;

/** What screens fetch and change while online. Home, the feed and the outbox work offline, and have slices of their own. */
export const api = createApi({
  baseQuery,
  tagTypes: API_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
