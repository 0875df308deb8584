import {z} from 'zod';
import {isIsoWeek, zoneName} from '../calendar';
import {textProblem} from '../text';
import type {TextKind} from '../text';

/** Lower-cased, since iOS prints UUIDs in capitals and a repeat must match its first write. */
export const idField = z.guid('must be a UUID').toLowerCase();

export const isoWeekField = z
  .string()
  .refine(isIsoWeek, 'must be an ISO week such as 2027-W01');

export const instantField = z.union(
  [
    z.iso.datetime({offset: true}),
    z.iso.datetime({offset: true, precision: z.TimePrecision.Minute}),
  ],
  'must be an ISO 8601 time with its offset',
);

export const textField = (kind: TextKind) =>
  z
    .string()
    .trim()
    // Half an emoji has no UTF-8 form, and each database would garble it in its own way.
    .overwrite(text => text.replace(/\p{Surrogate}/gu, '\ufffd'))
    .superRefine((text, context) => {
      const message = textProblem(kind, text);
      if (message) {
        context.addIssue({code: 'custom', message});
      }
    });

export const zoneField = z
  .string()
  .refine(zoneName, 'must be an IANA time zone such as Europe/Paris')
  .overwrite(typed => zoneName(typed) ?? typed);
