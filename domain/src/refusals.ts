import {PHOTO, PLACES} from './limits';

/** Every error that the API gives: its code, HTTP status and default wording. */
export const REFUSALS = {
  invalid: [400, 'The request is not valid'],
  unauthorized: [401, 'Please sign in again'],
  needs_pro: [402, 'This needs Pro'],
  not_found: [404, 'Not found'],
  code_not_found: [404, 'Code not found'],
  duo_full: [409, 'This duo is full'],
  already_in_duo: [409, 'You are already in a duo'],
  no_duo: [409, 'You need a partner first'],
  duo_ended: [409, 'This duo has ended'],
  week_closed: [409, 'Yesterday belongs to a week that has closed'],
  before_pairing: [409, 'That day was before you paired up'],
  id_taken: [409, 'That id belongs to someone else'],
  not_author: [409, 'Only its author can delete this'],
  own_session: [409, 'Only your partner can validate your session'],
  already_decided: [409, 'This session is no longer awaiting validation'],
  on_pace: [409, 'Your partner is on pace'],
  already_nudged: [409, 'Already nudged today'],
  nudge_undelivered: [409, 'Your partner cannot get notifications right now'],
  own_proposal: [409, 'Only your partner can accept your proposal'],
  proposal_replaced: [409, 'That proposal has been replaced'],
  nothing_owed: [409, 'Your partner owes no forfeit for that week'],
  too_many_places: [409, `You can save up to ${PLACES.max} places`],
  purchase_taken: [409, 'That purchase belongs to another account'],
  cursor_stale: [409, 'The feed has to be loaded again'],
  too_large: [413, 'The request is too large'],
  photo_too_large: [
    413,
    `A photo can be at most ${PHOTO.maxUploadBytes / 2 ** 20} MB and ${PHOTO.maxUploadPixels / 1e6} megapixels`,
  ],
  not_a_photo: [415, 'The file is not a JPEG, PNG or WebP photo'],
  too_fast: [429, 'Too many tries. Wait a moment and try again'],
  internal: [500, 'Something went wrong on the server'],
  try_again: [503, 'The server is busy. Try again'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;

  constructor(code: RefusalCode, message?: string, options?: ErrorOptions) {
    const [status, wording] = REFUSALS[code];
    super(message ?? wording, options);
    this.code = code;
    this.status = status;
  }
}
