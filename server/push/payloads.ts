import {toIso} from '@workout-partner/domain';
import type {
  Instant,
  Member,
  PushPayload,
  Session,
} from '@workout-partner/domain';

const nameOf = (member: {displayName: string}): string =>
  member.displayName || 'Your partner';

const progressOf = ({done, goal}: Member): string =>
  `${done}/${goal} this week`;

export const sessionPush = (author: Member, session: Session): PushPayload => ({
  type: 'session',
  title: `${nameOf(author)} logged ${session.sport}`,
  body:
    session.status === 'awaiting_validation'
      ? 'Word of honour: it counts once you validate it'
      : (session.caption ?? progressOf(author)),
  sessionId: session.id,
});

export const nudgePush = (sender: Member, behind: Member): PushPayload => ({
  type: 'nudge',
  title: `${nameOf(sender)} nudged you`,
  body: `You are at ${progressOf(behind)}. Time to train?`,
});

export const sundayPush = (member: Member, closesAt: Instant): PushPayload => ({
  type: 'sunday',
  title: 'The week is nearly over',
  body: `You are at ${progressOf(member)}. There is still time to log a session.`,
  expiresAt: toIso(closesAt),
});
