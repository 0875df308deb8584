import {useConnection} from '../../hooks/useConnection';
import {useHome} from '../../hooks/useHome';
import {errorMessage} from '../../services/errors';
import {useTrophiesQuery} from '../../services/trophies.api';
import {trophyTiles} from './trophyTiles';

export const useTrophies = () => {
  const {pro, refresh} = useHome();
  const {data, error, isFetching, refetch} = useTrophiesQuery(undefined, {
    skip: !pro,
  });
  const earned = pro ? data?.trophies : [];
  return {
    ...useConnection(),
    pro,
    tiles: earned && trophyTiles(earned),
    error: error && !isFetching ? errorMessage(error) : null,
    refresh: () => Promise.all([refresh(), pro && refetch()]),
  };
};
