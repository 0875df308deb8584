import {useAppSelector} from './useStore';

export const useConnection = () => ({
  offline: useAppSelector(state => state.connection.offline),
});
