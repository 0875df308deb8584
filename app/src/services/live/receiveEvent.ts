import type {DuoEvent} from '@workout-partner/domain';
import {api, API_TAGS} from '../api';
import {itemArrived, itemRemoved} from '../feed/feed.slice';
import {ringsMoved} from '../home/home.slice';
import type {UserScope} from '../ports.types';

/** Draws what the event holds, and fetches only what it does not. */
export const receiveEvent = (
  {ports, userId, getState, dispatch}: UserScope,
  event: DuoEvent,
  refresh: () => void,
): void => {
  const home = getState().home.answer;
  let behind = event.duoId !== getState().feed.duoId;

  if ('session' in event) {
    dispatch(itemArrived(event.session));
  }
  if ('members' in event) {
    const {duoId, version, isoWeek, members} = event;
    dispatch(ringsMoved({duoId, version, isoWeek, members}));
    dispatch(api.util.invalidateTags(['Trophies']));
    behind ||= isoWeek !== home?.week?.isoWeek;
  }

  switch (event.type) {
    case 'message.created':
      dispatch(itemArrived(event.message));
      break;
    case 'message.deleted':
      dispatch(itemRemoved(event.messageId));
      break;
    case 'session.deleted':
      dispatch(itemRemoved(event.sessionId));
      behind ||= event.sessionId === home?.partnerPhoto?.id;
      break;
    case 'nudge':
      if (event.toUserId === userId) {
        const sender = home?.members.find(
          member => member.id === event.fromUserId,
        );
        ports.showToast(
          `${sender?.displayName ?? 'Your partner'} nudged you. Time to train!`,
        );
      }
      break;
    case 'pro.changed':
    case 'duo.changed':
    case 'week.changed':
      dispatch(api.util.invalidateTags([...API_TAGS]));
      behind = true;
      break;
  }

  if (behind) {
    refresh();
  }
};
