import {selectUnread} from '../services/feed/feedRows';
import {useAppSelector} from './useStore';

export const useUnread = (): boolean => useAppSelector(selectUnread);
