import type {
  HonourSession,
  NewMessage,
  PhotoSession,
  ReactionChange,
} from '@workout-partner/domain';
import type {HttpRequest} from '../device/transport.types';
import type {OutboxItem} from './outbox.types';

/** The one request that delivers an item, safe to repeat. Null when its photo is gone from the phone. */
export const requestFor = async (
  item: OutboxItem,
  locatePhoto: () => Promise<string | null>,
): Promise<HttpRequest | null> => {
  const {id} = item;
  switch (item.type) {
    case 'message':
      return {
        method: 'POST',
        path: '/messages',
        json: {id, duoId: item.duoId, text: item.text} satisfies NewMessage,
      };
    case 'reaction':
      return {
        method: 'PUT',
        path: `/sessions/${item.sessionId}/reaction`,
        json: {emoji: item.emoji} satisfies ReactionChange,
      };
    case 'deletion':
      return {method: 'DELETE', path: `/${item.of}s/${id}`};
    case 'session': {
      const {duoId, sport, caption, loggedAt, when, photo} = item;
      const details = {duoId, sport, caption, loggedAt, when};
      if (!photo) {
        return {
          method: 'POST',
          path: '/sessions',
          json: {id, ...details} satisfies HonourSession,
        };
      }
      const session: PhotoSession = {
        ...details,
        cameraMode: photo.cameraMode,
        thumbHash: photo.thumbHash,
      };
      const uri = await locatePhoto();
      return uri === null
        ? null
        : {
            method: 'POST',
            path: `/sessions/${id}/photo`,
            upload: {uri, fields: {session: JSON.stringify(session)}},
          };
    }
  }
};
