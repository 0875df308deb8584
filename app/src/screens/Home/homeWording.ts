import {hasMetGoal} from '@workout-partner/domain';
import type {Day, Forfeits, Member} from '@workout-partner/domain';
import type {OutboxItem} from '../../services/outbox/outbox.types';
import {dayWording} from '../../utils/dateWording';
import {plural} from '../../utils/plural';

export const toGoWording = (member: Member): string =>
  hasMetGoal(member)
    ? 'Goal met'
    : `${plural(member.goal - member.done, 'day')} to go`;

export const lastTrainedWording = ({days}: Member, today: Day): string => {
  const last = days.at(-1);
  return last ? dayWording(last, today) : 'Not this week';
};

/** What is at stake, or else the next step towards having something at stake. */
export const forfeitWording = (
  {current, next, proposal}: Forfeits,
  partner: Member,
): {title: string; detail: string} => {
  if (proposal?.proposedBy === partner.id) {
    return {
      title: `${partner.displayName} proposes a forfeit`,
      detail: proposal.text,
    };
  }
  if (current) {
    return {title: 'Forfeit at stake', detail: current.text};
  }
  if (next) {
    return {title: 'Forfeit from next week', detail: next.text};
  }
  return proposal
    ? {
        title: `Forfeit waiting for ${partner.displayName}`,
        detail: proposal.text,
      }
    : {title: 'No forfeit set', detail: 'Agree what a missed goal costs'};
};

const UNSENT_KINDS = ['session', 'message', 'reaction', 'deletion'] as const;

/** What is waiting in the outbox, or null when nothing is. What was refused comes first. */
export const outboxWording = (
  {items, stuck}: {items: readonly OutboxItem[]; stuck: readonly string[]},
  offline: boolean,
) => {
  const refused = items.filter(item => item.refusal);
  const listed = refused.length > 0 ? refused : items;
  const counts = UNSENT_KINDS.flatMap(kind => {
    const {length} = listed.filter(item => item.type === kind);
    return length > 0 ? [plural(length, kind)] : [];
  }).join(', ');
  if (!counts) {
    return null;
  }
  const waiting = offline
    ? 'Saved here until you are back online'
    : stuck.length > 0
      ? 'Saved here, and we will keep trying'
      : 'Sending now';
  return {
    refused: refused.length > 0,
    title: `${counts} ${refused.length > 0 ? 'not sent' : 'waiting'}`,
    detail: refused[0]?.refusal ?? waiting,
  };
};
