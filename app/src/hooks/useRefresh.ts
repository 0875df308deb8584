import {engine} from '../core/store';
import {useAppSelector} from './useStore';

const refresh = async (): Promise<void> => engine.user()?.refresh();

/** Fetches Home and the feed. `refresh` never rejects; `error` is why the last one failed. */
export const useRefresh = () => ({
  refresh,
  error: useAppSelector(state => state.connection.refreshError),
});
