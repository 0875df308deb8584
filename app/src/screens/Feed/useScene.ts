import {dayAt, instantOf} from '@workout-partner/domain';
import type {Person} from '@workout-partner/domain';
import {useMemo} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import type {Scene} from './scene';

// A member comes anew with each event, since it holds their ring.
const useAuthor = (person?: Person) => {
  const {id = '', displayName = '', avatarKey = null} = person ?? {};
  return useMemo(
    () => ({id, displayName, avatarKey}),
    [id, displayName, avatarKey],
  );
};

interface SceneParts extends Pick<Scene, 'zone' | 'deleteSession' | 'live'> {
  me?: Person;
  partner?: Person;
}

export const useScene = ({
  zone,
  deleteSession,
  live,
  ...people
}: SceneParts): Scene => {
  const me = useAuthor(people.me);
  const partner = useAuthor(people.partner);
  const day = useAppSelector(state => dayAt(state.now, zone));
  return useMemo(
    () => ({
      me,
      partner,
      zone,
      today: instantOf(day, zone),
      deleteSession,
      live,
    }),
    [me, partner, zone, day, deleteSession, live],
  );
};
